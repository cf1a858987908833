use std::io::Cursor;
use std::time::Duration;

use actix_multipart::MultipartError;
use actix_multipart::form::tempfile::TempFile;
use actix_multipart::form::{MultipartForm, MultipartFormConfig};
use actix_web::error::PayloadError;
use actix_web::web::{Data, Json, Payload};
use actix_web::{FromRequest, HttpRequest, post};
use lofty::config::ParseOptions;
use lofty::file::AudioFile;
use lofty::mp4::Mp4File;
use serde::Serialize;
use utoipa::ToSchema;

use super::service::AiService;
use crate::database::Database;
use crate::error::{ApiError, ErrorResponse};

/// 60 seconds of AAC at 320 kbit/s take 2.4 MB.
const MAX_UPLOAD_BYTES: usize = 3 * 1024 * 1024;
const MAX_DURATION: Duration = Duration::from_secs(60);
/// A recorder that is stopped at `MAX_DURATION` adds its stop latency and the encoder's padding.
const DURATION_TOLERANCE: Duration = Duration::from_secs(1);

#[derive(MultipartForm, ToSchema)]
#[multipart(duplicate_field = "deny")]
struct TranscribeRequest {
    /// MPEG-4 audio (`.m4a`) of at most 60 seconds and 3 MiB.
    #[schema(value_type = String, format = Binary, content_media_type = "audio/mp4")]
    audio: TempFile,
}

#[derive(Serialize, ToSchema)]
struct TranscribeResponse {
    transcript: String,
}

pub fn build_upload_config() -> MultipartFormConfig {
    MultipartFormConfig::default().total_limit(MAX_UPLOAD_BYTES)
}

/// Transcribes a recording.
#[utoipa::path(
    tag = "ai",
    params(("X-App-Version" = String, Header)),
    request_body(content = TranscribeRequest, content_type = "multipart/form-data"),
    responses(
        (status = OK, description = "The transcript", body = TranscribeResponse),
        (status = "default", description = "Failure", body = ErrorResponse),
    )
)]
#[post("/ai/transcribe")]
pub async fn transcribe_audio(
    http_request: HttpRequest,
    payload: Payload,
    service: Data<AiService>,
    database: Data<Database>,
) -> Result<Json<TranscribeResponse>, ApiError> {
    let call = async {
        let audio = read_audio(&http_request, payload).await?;
        validate_audio(&audio)?;
        let client = service.get_transcription_client()?;
        service.reserve_call(&http_request, &database).await?;

        let transcript = client.request_transcript(audio).await?.trim().to_owned();
        if transcript.is_empty() {
            return Err(ApiError::NoSpeech);
        }
        Ok(TranscribeResponse { transcript })
    };
    service.enforce_deadline(call).await.map(Json)
}

/// `TempFile` deletes its file on drop, so the file never outlives this call, even when cancelled.
async fn read_audio(request: &HttpRequest, payload: Payload) -> Result<Vec<u8>, ApiError> {
    let form = MultipartForm::<TranscribeRequest>::from_request(request, &mut payload.into_inner())
        .await
        .map_err(convert_upload_error)?;
    tokio::fs::read(form.audio.file.path())
        .await
        .map_err(ApiError::from_internal)
}

fn convert_upload_error(error: actix_web::Error) -> ApiError {
    if let Some(MultipartError::Payload(PayloadError::Overflow)) = error.as_error() {
        ApiError::PayloadTooLarge {
            max_bytes: MAX_UPLOAD_BYTES,
        }
    } else if error.as_response_error().status_code().is_server_error() {
        ApiError::from_internal(error)
    } else {
        ApiError::from_invalid_parameter("audio upload", error)
    }
}

fn validate_audio(audio: &[u8]) -> Result<(), ApiError> {
    let options = ParseOptions::new().read_tags(false);
    let file =
        Mp4File::read_from(&mut Cursor::new(audio), options).map_err(|_| ApiError::InvalidAudio)?;
    let duration = file.properties().duration();
    // A fragmented MP4 of any length reports a duration of zero.
    if duration.is_zero() {
        return Err(ApiError::InvalidAudio);
    }
    if duration >= MAX_DURATION + DURATION_TOLERANCE {
        return Err(ApiError::AudioTooLong {
            max_seconds: MAX_DURATION.as_secs(),
        });
    }
    Ok(())
}
