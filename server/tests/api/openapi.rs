use dotworth_server::routes::build_openapi;
use serde_json::{Value, json};

#[test]
fn openapi_file_matches_the_handlers() {
    let committed: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();

    assert!(
        committed == json!(build_openapi()),
        "openapi.json is out of date: run `npm run generate:api`"
    );
}
