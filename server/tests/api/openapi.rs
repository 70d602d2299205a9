use fieldstride_server::openapi::generate_json;

#[test]
fn committed_document_matches_handlers() {
    let committed_json = std::fs::read_to_string("openapi.json").unwrap();

    assert!(
        committed_json == generate_json().unwrap(),
        "openapi.json is stale: run `npm run generate:api`"
    );
}
