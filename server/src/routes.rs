use actix_web::App;
use utoipa::OpenApi;
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::{ai, fx, health};

#[derive(OpenApi)]
#[openapi(info(title = "Dotworth API"))]
struct ApiDocument;

pub(crate) fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(fx::handlers::get_rates)
        .service(fx::handlers::get_rate_history)
        .service(ai::parse::parse_transactions)
        .service(ai::summary::generate_summary)
        .service(ai::transcribe::transcribe_audio)
        .service(health::get_health);
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(ApiDocument::openapi())
        .configure(configure_routes)
        .split_for_parts();
    // utoipa emits a license with an empty name when Cargo.toml has none.
    document.info.license = None;
    document
}
