use actix_web::http::header::LanguageTag;
use actix_web::web::{Data, Json, Payload};
use actix_web::{HttpRequest, post};
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::aggregates::SummaryAggregates;
use super::provider::{Prompt, reject_response};
use super::service::AiService;
use crate::database::Database;
use crate::error::{ApiError, ErrorResponse};
use crate::request::{deserialize_date, read_json};

const MAX_TOP_TRANSACTION_COUNT: usize = 10;
const PROMPT: Prompt = Prompt {
    instructions: include_str!("prompts/summary.md"),
    schema_name: "summary",
    schema: include_str!("prompts/summary.schema.json"),
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum PeriodType {
    Day,
    Week,
    Month,
    Quarter,
    Half,
    Year,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct SummaryRequest {
    period_type: PeriodType,
    #[serde(deserialize_with = "deserialize_date")]
    start: NaiveDate,
    /// Included.
    #[serde(deserialize_with = "deserialize_date")]
    end: NaiveDate,
    /// A BCP 47 language tag.
    #[schema(example = "de")]
    language: String,
    aggregates: SummaryAggregates,
}

#[derive(Serialize, Deserialize, ToSchema)]
struct SummaryResponse {
    /// Plain text. A blank line separates paragraphs.
    text: String,
}

/// Writes a summary of one period from its aggregates.
#[utoipa::path(
    tag = "ai",
    params(("X-App-Version" = String, Header)),
    request_body = SummaryRequest,
    responses(
        (status = OK, description = "The summary", body = SummaryResponse),
        (status = "default", description = "Failure", body = ErrorResponse),
    )
)]
#[post("/ai/summary")]
pub async fn generate_summary(
    http_request: HttpRequest,
    payload: Payload,
    service: Data<AiService>,
    database: Data<Database>,
) -> Result<Json<SummaryResponse>, ApiError> {
    let call = async {
        let request: SummaryRequest = read_json(payload).await?;
        validate_request(&request)?;
        let client = service.get_chat_client()?;
        service.reserve_call(&http_request, &database).await?;

        let output: SummaryResponse = client.request_completion(&PROMPT, &request).await?;
        let text = output.text.trim().to_owned();
        if text.is_empty() {
            return Err(reject_response("the summary is blank"));
        }
        Ok(SummaryResponse { text })
    };
    service.enforce_deadline(call).await.map(Json)
}

fn validate_request(request: &SummaryRequest) -> Result<(), ApiError> {
    if request.end < request.start {
        return Err(ApiError::from_invalid_parameter(
            "end",
            "expected a date on or after start",
        ));
    }
    if LanguageTag::parse(&request.language).is_err() {
        return Err(ApiError::from_invalid_parameter(
            "language",
            "expected a BCP 47 tag, such as de",
        ));
    }
    if request.aggregates.top_transactions.len() > MAX_TOP_TRANSACTION_COUNT {
        return Err(ApiError::from_invalid_parameter(
            "aggregates.topTransactions",
            format!("expected at most {MAX_TOP_TRANSACTION_COUNT} items"),
        ));
    }
    Ok(())
}
