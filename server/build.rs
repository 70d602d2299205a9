fn main() {
    // `sqlx::migrate!` embeds the migrations, and cargo does not notice a new file by itself.
    println!("cargo:rerun-if-changed=migrations");
}
