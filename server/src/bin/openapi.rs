//! Prints the OpenAPI document that `openapi.json` holds.

fn main() -> anyhow::Result<()> {
    let document = dotworth_server::routes::build_openapi();
    println!("{}", document.to_pretty_json()?);
    Ok(())
}
