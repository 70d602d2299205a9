//! Writes `openapi.json` from the handlers' annotations.

fn main() -> anyhow::Result<()> {
    let path = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");
    std::fs::write(path, fieldstride_server::openapi::generate_json()?)?;
    Ok(())
}
