use std::collections::HashMap;

use serde_json::{Value, json};
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, Request, Respond, ResponseTemplate};

pub struct MockFeed {
    server: MockServer,
    pub url: String,
}

fn read_date_range(request: &Request) -> [String; 2] {
    let query: HashMap<_, _> = request.url.query_pairs().collect();
    ["from", "to"].map(|name| query[name].to_string())
}

impl MockFeed {
    pub async fn start() -> Self {
        let server = MockServer::builder().start().await;
        Self {
            url: server.uri(),
            server,
        }
    }

    /// Serves each `(quote, date, rate)` row to the requests whose range includes its date.
    pub async fn set_rates(&self, rows: &[(&str, &str, f64)]) {
        let rows: Vec<Value> = rows
            .iter()
            .map(|(quote, date, rate)| json!({ "date": date, "base": "EUR", "quote": quote, "rate": rate }))
            .collect();
        self.set_response(move |request: &Request| {
            let [from, to] = read_date_range(request);
            let range = from.as_str()..=to.as_str();
            let rows = rows
                .iter()
                .filter(|row| range.contains(&row["date"].as_str().unwrap()));
            ResponseTemplate::new(200).set_body_json(rows.collect::<Vec<_>>())
        })
        .await;
    }

    pub async fn set_response(&self, response: impl Respond + 'static) {
        self.server.reset().await;
        Mock::given(path("/v2/rates"))
            .respond_with(response)
            .mount(&self.server)
            .await;
    }

    pub async fn list_requested_ranges(&self) -> Vec<[String; 2]> {
        let requests = self.server.received_requests().await.unwrap();
        requests.iter().map(read_date_range).collect()
    }
}
