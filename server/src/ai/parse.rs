use actix_web::web::{Data, Json, Payload};
use actix_web::{HttpRequest, post};
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use serde_json::Value;
use utoipa::ToSchema;

use super::TransactionType;
use super::item::{ParsedItem, RejectedItem, validate_item};
use super::provider::Prompt;
use super::service::AiService;
use crate::currency::Currency;
use crate::database::Database;
use crate::error::{ApiError, ErrorResponse};
use crate::request::{deserialize_date, read_json};

const MAX_TEXT_CHARACTERS: usize = 500;
const MAX_ITEM_COUNT: usize = 20;
const PROMPT: Prompt = Prompt {
    instructions: include_str!("prompts/parse.md"),
    schema_name: "transactions",
    schema: include_str!("prompts/parse.schema.json"),
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ParseRequest {
    #[schema(min_length = 1, max_length = 500)]
    pub text: String,
    /// The currency of an item that states none.
    #[schema(value_type = String, example = "EUR")]
    pub display_currency: Currency,
    pub categories: Vec<ParseCategory>,
    /// The device's local date: the date of an item that states none.
    #[serde(deserialize_with = "deserialize_date")]
    pub today: NaiveDate,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct ParseCategory {
    pub id: String,
    pub name: String,
    #[serde(rename = "type")]
    pub transaction_type: TransactionType,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ParseResponse {
    items: Vec<ParsedItem>,
    /// Entries that were found in `text` but are invalid. The app lists them for manual entry.
    rejected_items: Vec<RejectedItem>,
}

#[derive(Serialize)]
struct ModelInput<'a> {
    /// Models often miscalculate the weekday of a date, and "last Friday" depends on it.
    weekday: String,
    #[serde(flatten)]
    request: &'a ParseRequest,
}

#[derive(Deserialize)]
struct ModelOutput {
    items: Vec<Value>,
}

/// Turns plain-language text into at most 20 draft transactions.
#[utoipa::path(
    tag = "ai",
    params(("X-App-Version" = String, Header)),
    request_body = ParseRequest,
    responses(
        (status = OK, description = "The transactions in the text", body = ParseResponse),
        (status = "default", description = "Failure", body = ErrorResponse),
    )
)]
#[post("/ai/parse")]
pub async fn parse_transactions(
    http_request: HttpRequest,
    payload: Payload,
    service: Data<AiService>,
    database: Data<Database>,
) -> Result<Json<ParseResponse>, ApiError> {
    let call = async {
        let request: ParseRequest = read_json(payload).await?;
        validate_text(&request.text)?;
        let client = service.get_chat_client()?;
        service.reserve_call(&http_request, &database).await?;

        let input = ModelInput {
            weekday: request.today.format("%A").to_string(),
            request: &request,
        };
        let output: ModelOutput = client.request_completion(&PROMPT, &input).await?;
        build_response(&output.items, &request)
    };
    service.enforce_deadline(call).await.map(Json)
}

fn validate_text(text: &str) -> Result<(), ApiError> {
    if text.trim().is_empty() {
        return Err(ApiError::from_invalid_parameter(
            "text",
            "expected a non-blank string",
        ));
    }
    if text.chars().count() > MAX_TEXT_CHARACTERS {
        return Err(ApiError::TextTooLong {
            max_characters: MAX_TEXT_CHARACTERS,
        });
    }
    Ok(())
}

fn build_response(
    model_items: &[Value],
    request: &ParseRequest,
) -> Result<ParseResponse, ApiError> {
    if model_items.len() > MAX_ITEM_COUNT {
        return Err(ApiError::TooManyItems {
            max_items: MAX_ITEM_COUNT,
        });
    }
    let mut response = ParseResponse::default();
    for model_item in model_items {
        match validate_item(model_item, request) {
            Ok(item) => response.items.push(item),
            Err(rejected_item) => response.rejected_items.push(rejected_item),
        }
    }
    Ok(response)
}
