use serde_json::{Value, json};
use wiremock::matchers::{method, path};
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

pub struct MockProvider {
    server: MockServer,
    base_url: String,
}

pub fn create_completion(finish_reason: &str, message: Value) -> ResponseTemplate {
    let choice = json!({ "index": 0, "finish_reason": finish_reason, "message": message });
    ResponseTemplate::new(200).set_body_json(json!({ "choices": [choice] }))
}

pub fn create_successful_completion(output: Value) -> ResponseTemplate {
    create_completion(
        "stop",
        json!({ "content": output.to_string(), "refusal": null }),
    )
}

pub fn create_transcription(text: &str) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({ "text": text }))
}

impl MockProvider {
    pub async fn start() -> Self {
        let server = MockServer::builder().start().await;
        let base_url = format!("{}/v1", server.uri());
        Self { server, base_url }
    }

    pub fn list_variables(&self) -> [(&str, &str); 6] {
        [
            ("AI_BASE_URL", &self.base_url),
            ("AI_API_KEY", "secret-chat-key"),
            ("AI_MODEL", "chat-model"),
            ("TRANSCRIPTION_BASE_URL", &self.base_url),
            ("TRANSCRIPTION_API_KEY", "secret-transcription-key"),
            ("TRANSCRIPTION_MODEL", "transcription-model"),
        ]
    }

    pub async fn set_model_output(&self, output: Value) {
        self.set_chat_response(create_successful_completion(output))
            .await;
    }

    pub async fn set_chat_response(&self, response: ResponseTemplate) {
        self.replace_mock("/v1/chat/completions", response).await;
    }

    pub async fn set_transcription_response(&self, response: ResponseTemplate) {
        self.replace_mock("/v1/audio/transcriptions", response)
            .await;
    }

    pub async fn list_requests(&self) -> Vec<Request> {
        self.server.received_requests().await.unwrap()
    }

    /// Returns the system message and the parsed user message of the first request.
    pub async fn read_messages(&self) -> (String, Value) {
        let body: Value = self.list_requests().await[0].body_json().unwrap();
        let [system, user] =
            [0, 1].map(|index| body["messages"][index]["content"].as_str().unwrap());
        (system.to_owned(), serde_json::from_str(user).unwrap())
    }

    async fn replace_mock(&self, endpoint: &str, response: ResponseTemplate) {
        self.server.reset().await;
        Mock::given(method("POST"))
            .and(path(endpoint))
            .respond_with(response)
            .mount(&self.server)
            .await;
    }
}
