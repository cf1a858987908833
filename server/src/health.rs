use actix_web::get;
use actix_web::web::{Data, Json};
use diesel::r2d2::R2D2Connection;
use serde::Serialize;
use utoipa::ToSchema;

use crate::database::Database;
use crate::error::{ApiError, ErrorResponse};

#[derive(Serialize, ToSchema)]
pub struct HealthResponse {
    #[schema(example = "ok")]
    status: &'static str,
}

/// Reports whether this instance can reach its database. Needs no version header.
#[utoipa::path(
    tag = "health",
    responses(
        (status = OK, description = "The database is reachable", body = HealthResponse),
        (status = "default", description = "Failure", body = ErrorResponse),
    )
)]
#[get("/health")]
pub async fn get_health(database: Data<Database>) -> Result<Json<HealthResponse>, ApiError> {
    database
        .run_request_query(|connection| connection.ping())
        .await?;
    Ok(Json(HealthResponse { status: "ok" }))
}
