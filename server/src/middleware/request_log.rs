use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;

/// Logs the route and its outcome. The client address, headers and query are user data.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let start_time = Instant::now();
    let response = next.call(request).await?;
    tracing::info!(
        target: "request",
        method = %response.request().method(),
        route = response.request().match_pattern(),
        status = response.status().as_u16(),
        duration = ?start_time.elapsed(),
    );
    Ok(response)
}
