fn main() {
    // `embed_migrations!` cannot tell Cargo that it depends on this directory.
    println!("cargo:rerun-if-changed=migrations");
}
