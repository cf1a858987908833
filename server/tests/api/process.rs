//! Behaviour of the binary itself: its log, temporary files, signals and exit status.

use std::fs::{self, File};
use std::io::Write;
use std::net::TcpStream;
use std::path::Path;
use std::process::{Child, Command};
use std::time::Duration;

use reqwest::Method;
use serde_json::json;
use tempfile::TempDir;
use wiremock::ResponseTemplate;

use crate::support::client::{ApiClient, send_request};
use crate::support::database::TestDatabase;
use crate::support::provider::{MockProvider, create_successful_completion, create_transcription};
use crate::support::{read_fixture, wait_until};

fn build_command(database: &TestDatabase, directory: &Path) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_dotworth-server"));
    command
        .current_dir(directory)
        .env_clear()
        .env("DATABASE_URL", &database.url)
        .env("PORT", "0")
        .env("TMPDIR", directory.join("uploads"));
    command
}

fn read_log(directory: &TempDir) -> String {
    fs::read_to_string(directory.path().join("server.log")).unwrap()
}

fn read_logged_address(directory: &TempDir) -> Option<String> {
    let log = read_log(directory);
    let (_, remainder) = log.split_once("listening on http://")?;
    Some(remainder.split_once('\n')?.0.to_owned())
}

struct ServerProcess {
    child: Child,
    address: String,
    client: ApiClient,
    provider: MockProvider,
    directory: TempDir,
    _database: TestDatabase,
}

impl ServerProcess {
    async fn start() -> Self {
        let database = TestDatabase::create();
        let provider = MockProvider::start().await;
        let directory = TempDir::new().unwrap();
        fs::create_dir(directory.path().join("uploads")).unwrap();
        let log_file = File::create(directory.path().join("server.log")).unwrap();
        let child = build_command(&database, directory.path())
            .envs(provider.list_variables())
            .stderr(log_file.try_clone().unwrap())
            .stdout(log_file)
            .spawn()
            .unwrap();
        wait_until(async || read_logged_address(&directory).is_some()).await;
        let address = read_logged_address(&directory).unwrap();
        let client = ApiClient::new(format!("http://{address}"));
        Self {
            child,
            address,
            client,
            provider,
            directory,
            _database: database,
        }
    }

    fn count_temporary_files(&self) -> usize {
        fs::read_dir(self.directory.path().join("uploads"))
            .unwrap()
            .count()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

#[tokio::test]
async fn logs_no_user_data_or_key() {
    let server = ServerProcess::start().await;
    server.client.get_json("/health").await;
    let startup_log_length = read_log(&server.directory).len();

    for provider_response in [
        create_successful_completion(json!({ "items": [{ "note": "Therapy" }] })),
        create_successful_completion(json!({ "items": "Therapy" })),
        ResponseTemplate::new(400).set_body_string("Therapy secret-chat-key"),
    ] {
        server.provider.set_chat_response(provider_response).await;
        server.client.parse_text("Therapy 80").await;
    }
    let request = server
        .client
        .build_request(Method::GET, "/fx?base=KWD&date=Therapy");
    send_request(request.header("X-Forwarded-For", "192.0.2.1")).await;

    let log = &read_log(&server.directory)[startup_log_length..];
    assert_eq!(log.matches("/ai/parse").count(), 3, "{log}");
    for private_value in ["Therapy", "KWD", "secret", "127.0.0.1", "192.0.2.1"] {
        assert!(!log.contains(private_value), "{log}");
    }
}

#[tokio::test]
async fn deletes_the_upload_after_every_response() {
    let server = ServerProcess::start().await;
    let audio = read_fixture("2-seconds.mp4");
    for (content, provider_response, expected_status) in [
        (audio.clone(), create_transcription("Coffee"), 200),
        (audio, ResponseTemplate::new(500), 502),
        (vec![0; 1024], ResponseTemplate::new(500), 415),
        (
            vec![0; 3 * 1024 * 1024 + 1],
            ResponseTemplate::new(500),
            413,
        ),
    ] {
        server
            .provider
            .set_transcription_response(provider_response)
            .await;

        let response = server.client.transcribe_audio(content).await;

        assert_eq!(response.status, expected_status);
        assert_eq!(server.count_temporary_files(), 0, "{expected_status}");
    }
}

#[tokio::test]
async fn deletes_an_interrupted_upload() {
    let server = ServerProcess::start().await;
    let mut stream = TcpStream::connect(&server.address).unwrap();
    let request_head = "POST /ai/transcribe HTTP/1.1\r\n\
        Host: localhost\r\n\
        X-App-Version: 1.0.0\r\n\
        Content-Type: multipart/form-data; boundary=boundary\r\n\
        Content-Length: 100000\r\n\r\n\
        --boundary\r\n\
        Content-Disposition: form-data; name=\"audio\"\r\n\r\n";
    stream.write_all(request_head.as_bytes()).unwrap();
    stream.write_all(&[0; 1000]).unwrap();
    wait_until(async || server.count_temporary_files() == 1).await;

    drop(stream);

    wait_until(async || server.count_temporary_files() == 0).await;
}

#[tokio::test]
async fn finishes_a_request_in_flight_after_sigterm() {
    let mut server = ServerProcess::start().await;
    let completion = create_successful_completion(json!({ "items": [] }));
    server
        .provider
        .set_chat_response(completion.set_delay(Duration::from_secs(2)))
        .await;

    let (response, ()) = tokio::join!(server.client.parse_text("Gym 49"), async {
        wait_until(async || server.provider.list_requests().await.len() == 1).await;
        let command = format!("kill -TERM {}", server.child.id());
        Command::new("sh").args(["-c", &command]).status().unwrap();
    });

    assert_eq!(response.status, 200);
    assert!(server.child.wait().unwrap().success());
}

#[test]
fn names_database_url_when_the_database_is_unreachable() {
    let database = TestDatabase::create();
    database.start_outage();
    let directory = TempDir::new().unwrap();

    let output = build_command(&database, directory.path()).output().unwrap();

    assert_eq!(output.status.code(), Some(1));
    assert!(String::from_utf8_lossy(&output.stderr).contains("DATABASE_URL"));
}
