use reqwest::Method;
use reqwest::multipart::Form;
use serde_json::json;

use crate::support::client::{ApiResponse, send_request};
use crate::support::provider::create_transcription;
use crate::support::read_fixture;
use crate::support::server::TestServer;

async fn start_server(transcript: &str) -> TestServer {
    let server = TestServer::start().await;
    server
        .provider
        .set_transcription_response(create_transcription(transcript))
        .await;
    server
}

async fn upload_audio(audio: Vec<u8>) -> ApiResponse {
    let server = start_server("Coffee 3.50").await;
    server.client.transcribe_audio(audio).await
}

#[tokio::test]
async fn accepts_a_recording_stopped_at_60_seconds() {
    let response = upload_audio(read_fixture("stopped-at-60-seconds.m4a")).await;

    assert_eq!(response.body, json!({ "transcript": "Coffee 3.50" }));
}

#[tokio::test]
async fn forwards_the_audio_with_the_transcription_key_and_model() {
    let server = start_server("Coffee 3.50").await;
    let audio = read_fixture("2-seconds.mp4");

    server.client.transcribe_audio(audio.clone()).await;

    let request = &server.provider.list_requests().await[0];
    let body = String::from_utf8_lossy(&request.body);
    assert_eq!(
        request.headers["authorization"],
        "Bearer secret-transcription-key"
    );
    assert!(body.contains("name=\"model\"\r\n\r\ntranscription-model"));
    assert!(body.contains("name=\"file\"; filename=\"audio.m4a\"\r\nContent-Type: audio/mp4"));
    assert!(
        request
            .body
            .windows(audio.len())
            .any(|bytes| bytes == audio)
    );
}

#[tokio::test]
async fn does_not_shorten_a_long_transcript() {
    let server = start_server(&"a".repeat(900)).await;

    let response = server
        .client
        .transcribe_audio(read_fixture("2-seconds.mp4"))
        .await;

    assert_eq!(response.body["transcript"], "a".repeat(900));
}

#[tokio::test]
async fn a_blank_transcript_becomes_422() {
    let server = start_server(" ").await;

    let response = server
        .client
        .transcribe_audio(read_fixture("2-seconds.mp4"))
        .await;

    assert_eq!(response.get_status_and_code(), (422, "no_speech"));
}

#[tokio::test]
async fn refuses_61_seconds() {
    let response = upload_audio(read_fixture("61-seconds.m4a")).await;

    assert_eq!(response.get_status_and_code(), (400, "audio_too_long"));
}

#[tokio::test]
async fn refuses_a_fragmented_file_of_unknown_duration() {
    let response = upload_audio(read_fixture("fragmented-90-seconds.m4a")).await;

    assert_eq!(response.get_status_and_code(), (415, "invalid_audio"));
}

#[tokio::test]
async fn refuses_content_that_is_not_audio() {
    let truncated_audio = read_fixture("2-seconds.mp4")[..200].to_vec();
    for content in [Vec::new(), b"Coffee 3.50".to_vec(), truncated_audio] {
        let response = upload_audio(content).await;

        assert_eq!(response.get_status_and_code(), (415, "invalid_audio"));
    }
}

#[tokio::test]
async fn refuses_an_upload_over_3_mib() {
    let response = upload_audio(vec![0; 3 * 1024 * 1024 + 1]).await;

    assert_eq!(response.get_status_and_code(), (413, "payload_too_large"));
}

#[tokio::test]
async fn refuses_a_form_without_the_audio_field() {
    let server = TestServer::start().await;

    let request = server.client.build_request(Method::POST, "/ai/transcribe");
    let response = send_request(request.multipart(Form::new().text("file", "content"))).await;

    assert_eq!(response.get_status_and_code(), (400, "invalid_request"));
}
