//! Several instances on one database.

use std::time::Duration;

use chrono::Utc;
use serde_json::{Value, json};

use crate::support::client::ApiClient;
use crate::support::database::TestDatabase;
use crate::support::feed::MockFeed;
use crate::support::provider::MockProvider;
use crate::support::server::{TestInstance, create_config};
use crate::support::wait_until;

async fn start_instance(
    database: &TestDatabase,
    variables: &[(&str, &str)],
) -> (ApiClient, TestInstance) {
    let mut config = create_config(database, variables);
    config.rate_sync_interval = Duration::from_millis(50);
    let instance = TestInstance::start(config).await;
    (ApiClient::new(instance.url.clone()), instance)
}

async fn get_usd_rate(client: &ApiClient, date: &str) -> Value {
    let response = client.get_json(&format!("/fx?base=EUR&date={date}")).await;
    response.body["rates"]["USD"].clone()
}

#[tokio::test]
async fn two_instances_migrate_seed_and_catch_up_at_once() {
    let database = TestDatabase::create();
    let today = Utc::now().date_naive().to_string();
    let feed = MockFeed::start().await;
    feed.set_rates(&[("USD", &today, 1.23)]).await;
    let variables = [("FX_FEED_URL", feed.url.as_str())];

    let (first, second) = tokio::join!(
        start_instance(&database, &variables),
        start_instance(&database, &variables),
    );

    for (client, _) in [&first, &second] {
        wait_until(async || get_usd_rate(client, &today).await == 1.23).await;
        assert_eq!(get_usd_rate(client, "2025-03-07").await, 1.08);
    }
}

#[tokio::test]
async fn replaces_a_cached_response_with_rates_that_another_instance_stored() {
    let database = TestDatabase::create();
    let today = Utc::now().date_naive().to_string();
    let feed = MockFeed::start().await;
    feed.set_rates(&[("USD", &today, 1.23)]).await;
    let (client, _reader) = start_instance(&database, &[]).await;
    assert_eq!(get_usd_rate(&client, &today).await, 1.1);

    let _writer = start_instance(&database, &[("FX_FEED_URL", &feed.url)]).await;

    wait_until(async || get_usd_rate(&client, &today).await == 1.23).await;
}

#[tokio::test]
async fn instances_share_the_daily_call_limit() {
    let database = TestDatabase::create();
    let provider = MockProvider::start().await;
    provider.set_model_output(json!({ "items": [] })).await;
    let mut variables = provider.list_variables().to_vec();
    variables.push(("AI_DAILY_CALL_LIMIT", "1"));
    let (first_client, _first) = start_instance(&database, &variables).await;
    let (second_client, _second) = start_instance(&database, &variables).await;

    let (first, second) = tokio::join!(
        first_client.parse_text("Gym 49"),
        second_client.parse_text("Gym 49")
    );

    let mut outcomes = [first.get_status_and_code(), second.get_status_and_code()];
    outcomes.sort_unstable();
    assert_eq!(outcomes, [(200, ""), (429, "service_limit_reached")]);
    assert_eq!(provider.list_requests().await.len(), 1);
}
