use serde_json::json;

use crate::support::server::TestServer;

fn build_history_path(quote: &str, start_date: &str, end_date: &str) -> String {
    format!("/fx/history?base=USD&quote={quote}&startDate={start_date}&endDate={end_date}")
}

#[tokio::test]
async fn returns_cross_rates_with_their_dates_and_status() {
    let server = TestServer::start().await;

    let response = server.client.get_json("/fx?base=USD&date=2025-03-07").await;

    assert_eq!(
        response.body,
        json!({
            "base": "USD",
            "date": "2025-03-07",
            "rates": { "EUR": 0.925925925926, "GBP": 0.68, "JPY": 150.0, "USD": 1.0 },
            "rateDates": { "GBP": "2025-03-06" },
            "provisionalCurrencies": ["GBP"],
        })
    );
}

#[tokio::test]
async fn returns_no_rates_before_the_first_observation() {
    let server = TestServer::start().await;

    let response = server.client.get_json("/fx?base=USD&date=1900-01-01").await;

    assert_eq!(response.body["rates"], json!({}));
}

#[tokio::test]
async fn history_has_an_entry_for_each_calendar_day() {
    let server = TestServer::start().await;

    let path = build_history_path("EUR", "2025-03-09", "2025-03-11");
    let response = server.client.get_json(&path).await;

    let rates = [
        ("2025-03-09", 0.925925925926, "2025-03-07", false),
        ("2025-03-10", 0.909090909091, "2025-03-10", false),
        ("2025-03-11", 0.909090909091, "2025-03-10", true),
    ]
    .map(|(date, rate, rate_date, is_provisional)| {
        json!({ "date": date, "rate": rate, "rateDate": rate_date, "isProvisional": is_provisional })
    });
    assert_eq!(
        response.body,
        json!({ "base": "USD", "quote": "EUR", "rates": rates })
    );
}

#[tokio::test]
async fn history_agrees_with_the_single_date_endpoint() {
    let server = TestServer::start().await;
    for quote in ["EUR", "GBP", "JPY", "USD", "CHF"] {
        let mut expected = Vec::new();
        for day in 4..=12 {
            let date = json!(format!("2025-03-{day:02}"));
            let path = format!("/fx?base=USD&date=2025-03-{day:02}");
            let body = server.client.get_json(&path).await.body;
            let provisional_currencies = body["provisionalCurrencies"].as_array().unwrap();
            if let Some(rate) = body["rates"].get(quote) {
                expected.push(json!({
                    "date": date,
                    "rate": rate,
                    "rateDate": body["rateDates"].get(quote).unwrap_or(&date),
                    "isProvisional": provisional_currencies.contains(&json!(quote)),
                }));
            }
        }

        let path = build_history_path(quote, "2025-03-04", "2025-03-12");
        let history = server.client.get_json(&path).await;

        assert_eq!(history.body["rates"], json!(expected), "{quote}");
    }
}

#[tokio::test]
async fn history_is_limited_to_11000_days() {
    let server = TestServer::start().await;

    let path = build_history_path("EUR", "2025-03-06", "2055-04-17");
    let at_limit = server.client.get_json(&path).await;
    let path = build_history_path("EUR", "2025-03-06", "2055-04-18");
    let over_limit = server.client.get_json(&path).await;

    assert_eq!(at_limit.body["rates"].as_array().unwrap().len(), 11_000);
    assert_eq!(over_limit.get_status_and_code(), (400, "range_too_long"));
}

#[tokio::test]
async fn names_the_invalid_parameter() {
    let server = TestServer::start().await;
    for (path, parameter) in [
        ("/fx?base=XYZ&date=2025-03-07", "Invalid base"),
        ("/fx?base=USD&date=2025-02-30", "Invalid date"),
        ("/fx?base=USD&date=2025-3-7", "Invalid date"),
        ("/fx?base=USD&date=-9999-03-07", "Invalid date"),
        ("/fx?base=USD", "`date`"),
        (
            &build_history_path("eur", "2025-03-06", "2025-03-07"),
            "Invalid quote",
        ),
        (
            &build_history_path("EUR", "today", "2025-03-07"),
            "Invalid startDate",
        ),
        (
            &build_history_path("EUR", "2025-03-07", "2025-03-06"),
            "Invalid endDate",
        ),
    ] {
        let response = server.client.get_json(path).await;

        assert_eq!(response.get_status_and_code(), (400, "invalid_request"));
        let message = response.body["message"].as_str().unwrap();
        assert!(message.contains(parameter), "{path}: {message}");
    }
}
