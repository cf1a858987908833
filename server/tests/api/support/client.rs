use reqwest::header::HeaderMap;
use reqwest::multipart::{Form, Part};
use reqwest::{Client, Method, RequestBuilder};
use serde_json::{Value, json};

pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Value,
}

impl ApiResponse {
    pub fn get_status_and_code(&self) -> (u16, &str) {
        (self.status, self.body["code"].as_str().unwrap_or_default())
    }
}

pub async fn send_request(request: RequestBuilder) -> ApiResponse {
    let response = request.send().await.unwrap();
    ApiResponse {
        status: response.status().as_u16(),
        headers: response.headers().clone(),
        body: response.json().await.unwrap_or_default(),
    }
}

pub fn create_parse_request(text: &str) -> Value {
    json!({
        "text": text,
        "displayCurrency": "EUR",
        "categories": [
            { "id": "expense-health", "name": "Health", "type": "expense" },
            { "id": "income-salary", "name": "Salary", "type": "income" },
        ],
        "today": "2025-03-05",
    })
}

pub struct ApiClient {
    http_client: Client,
    base_url: String,
}

impl ApiClient {
    pub fn new(base_url: String) -> Self {
        let http_client = Client::builder().no_proxy().build().unwrap();
        Self {
            http_client,
            base_url,
        }
    }

    pub fn build_unversioned_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.http_client
            .request(method, format!("{}{path}", self.base_url))
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.build_unversioned_request(method, path)
            .header("X-App-Version", "1.0.0")
    }

    pub async fn get_json(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post_json(&self, path: &str, body: &Value) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).json(body)).await
    }

    pub async fn parse_text(&self, text: &str) -> ApiResponse {
        self.post_json("/ai/parse", &create_parse_request(text))
            .await
    }

    pub async fn transcribe_audio(&self, audio: Vec<u8>) -> ApiResponse {
        let form = Form::new().part("audio", Part::bytes(audio).file_name("sound.mp4"));
        send_request(
            self.build_request(Method::POST, "/ai/transcribe")
                .multipart(form),
        )
        .await
    }
}
