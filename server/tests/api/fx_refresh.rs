use dotworth_server::database::Database;
use dotworth_server::fx::feed::FeedClient;
use dotworth_server::fx::refresh::RateRefresher;
use dotworth_server::fx::store::RateStore;
use dotworth_server::mail::Mailer;
use serde_json::json;
use wiremock::ResponseTemplate;

use crate::support::database::TestDatabase;
use crate::support::feed::MockFeed;
use crate::support::server::{create_config, list_seed_observations};
use crate::support::smtp::MockSmtpServer;

/// A refresher whose latest stored USD rate is 1.1, on 2025-03-10.
struct Fixture {
    refresher: RateRefresher,
    store: RateStore,
    feed: MockFeed,
    smtp: MockSmtpServer,
    _database: TestDatabase,
}

impl Fixture {
    async fn create() -> Self {
        let test_database = TestDatabase::create();
        let feed = MockFeed::start().await;
        let smtp = MockSmtpServer::start();
        let config = create_config(
            &test_database,
            &[
                ("FX_FEED_URL", &feed.url),
                ("SMTP_URL", &smtp.url),
                ("MAIL_FROM", "server@example.com"),
                ("MAIL_TO", "operator@example.com"),
            ],
        );
        let database = Database::open(config.database_url).await.unwrap();
        let store = RateStore::open(database, list_seed_observations())
            .await
            .unwrap();
        let refresher = RateRefresher::new(
            FeedClient::new(config.fx_feed_url.unwrap()).unwrap(),
            store.clone(),
            Some(Mailer::new(config.mail.unwrap()).unwrap()),
        );
        Self {
            refresher,
            store,
            feed,
            smtp,
            _database: test_database,
        }
    }

    async fn refresh_rates(&self, today: &str) {
        self.refresher.refresh_rates(today.parse().unwrap()).await;
    }

    /// Refreshes on `date` from a feed that has only that day's USD `rate`.
    async fn publish_usd_rate(&self, date: &str, rate: f64) {
        self.feed.set_rates(&[("USD", date, rate)]).await;
        self.refresh_rates(date).await;
    }

    fn get_usd_rate(&self, date: &str) -> String {
        let table = &self.store.read_replica().table;
        let entry = table.find_on_or_before("USD".parse().unwrap(), date.parse().unwrap());
        entry.unwrap().rate.normalize().to_string()
    }

    #[track_caller]
    fn assert_one_mail_contains(&self, expected: &str) {
        let messages = self.smtp.take_messages();
        assert_eq!(messages.len(), 1, "{messages:?}");
        assert!(messages[0].contains(expected), "{messages:?}");
    }
}

#[tokio::test]
async fn backfills_ten_years_on_the_first_refresh() {
    let fixture = Fixture::create().await;
    let rates = [
        ("USD", "2015-03-11", 1.0578),
        ("USD", "2020-03-11", 1.1336),
        ("USD", "2025-03-11", 1.0912),
    ];
    fixture.feed.set_rates(&rates).await;

    fixture.refresh_rates("2025-03-11").await;

    let stored_rates = rates.map(|(_, date, _)| fixture.get_usd_rate(date));
    assert_eq!(stored_rates, ["1.0578", "1.1336", "1.0912"]);
}

#[tokio::test]
async fn catches_up_from_30_days_before_the_latest_feed_date() {
    let fixture = Fixture::create().await;
    fixture.publish_usd_rate("2025-03-31", 1.08).await;

    fixture.publish_usd_rate("2025-04-20", 1.13).await;

    assert_eq!(
        fixture.feed.list_requested_ranges().await,
        [["2025-03-01", "2025-04-20"]]
    );
}

#[tokio::test]
async fn still_backfills_after_the_feed_was_empty() {
    let fixture = Fixture::create().await;
    fixture.feed.set_rates(&[]).await;
    fixture.refresh_rates("2025-03-11").await;
    fixture
        .feed
        .set_rates(&[("USD", "2016-01-04", 1.0898)])
        .await;

    fixture.refresh_rates("2025-03-12").await;

    assert_eq!(fixture.get_usd_rate("2016-01-04"), "1.0898");
}

#[tokio::test]
async fn a_repeated_refresh_changes_nothing() {
    let fixture = Fixture::create().await;
    fixture.publish_usd_rate("2025-03-11", 1.09).await;
    let last_id = fixture.store.read_replica().last_id;

    fixture.publish_usd_rate("2025-03-11", 1.09).await;

    assert_eq!(fixture.store.read_replica().last_id, last_id);
    assert!(fixture.smtp.take_messages().is_empty());
}

#[tokio::test]
async fn a_malformed_response_changes_nothing_and_is_mailed() {
    let fixture = Fixture::create().await;
    let valid_row = r#"{"date":"2025-03-11","base":"EUR","quote":"USD","rate":1.2}"#;
    fixture.publish_usd_rate("2025-03-10", 1.1).await;
    for malformed_row in [
        r#"{"date":"2025-03-11","base":"EUR","quote":"GBP"}"#,
        r#"{"date":"2025-03-11","base":"EUR","quote":"GBP","rate":"N/A"}"#,
        r#"{"date":"11/03/2025","base":"EUR","quote":"GBP","rate":0.8}"#,
        r#"{"date":"2025-03-11","base":"USD","quote":"GBP","rate":0.8}"#,
        r#"{"date":"2025-03-11","ba"#,
    ] {
        let body = format!("[{valid_row},{malformed_row}]");
        let response = ResponseTemplate::new(200).set_body_string(body);
        fixture.feed.set_response(response).await;

        fixture.refresh_rates("2025-03-11").await;

        assert_eq!(fixture.get_usd_rate("2025-03-11"), "1.1", "{malformed_row}");
        fixture.assert_one_mail_contains("Subject: Dotworth: exchange rate refresh failed");
    }
}

#[tokio::test]
async fn mails_an_error_status_of_the_feed() {
    let fixture = Fixture::create().await;
    fixture.feed.set_response(ResponseTemplate::new(500)).await;

    fixture.refresh_rates("2025-03-11").await;

    fixture.assert_one_mail_contains("500 Internal Server Error");
}

#[tokio::test]
async fn mails_when_the_feed_is_more_than_seven_days_old() {
    let fixture = Fixture::create().await;
    fixture.publish_usd_rate("2025-03-11", 1.09).await;

    fixture.refresh_rates("2025-03-19").await;

    fixture.assert_one_mail_contains("no rates after 2025-03-11");
}

#[tokio::test]
async fn ignores_the_euro_unsupported_currencies_and_future_dates() {
    let fixture = Fixture::create().await;
    let last_id = fixture.store.read_replica().last_id;
    let response = ResponseTemplate::new(200).set_body_json(json!([
        { "date": "2025-03-11", "base": "EUR", "quote": "EUR", "rate": 1 },
        { "date": "2025-03-11", "base": "EUR", "quote": "XAU", "rate": 3.7e-4 },
        { "date": "2025-03-11", "base": "EUR", "quote": "USD", "rate": 1.09 },
        { "date": "2025-03-12", "base": "EUR", "quote": "USD", "rate": 1.2 },
    ]));
    fixture.feed.set_response(response).await;

    fixture.refresh_rates("2025-03-11").await;

    assert_eq!(fixture.store.read_replica().last_id, last_id + 1);
    assert_eq!(fixture.get_usd_rate("2025-03-12"), "1.09");
}

#[tokio::test]
async fn skips_a_rate_that_is_not_positive_and_stores_the_others() {
    let fixture = Fixture::create().await;
    let rates = [("USD", "2025-03-11", 0.0), ("USD", "2025-03-12", 1.09)];
    fixture.feed.set_rates(&rates).await;

    fixture.refresh_rates("2025-03-12").await;

    assert_eq!(fixture.get_usd_rate("2025-03-11"), "1.1");
    assert_eq!(fixture.get_usd_rate("2025-03-12"), "1.09");
}

#[tokio::test]
async fn mails_a_withheld_rate_once() {
    let fixture = Fixture::create().await;

    fixture.publish_usd_rate("2025-03-11", -1.5).await;
    fixture.refresh_rates("2025-03-12").await;

    fixture.assert_one_mail_contains("USD 2025-03-11 -1.5: not positive");
}

#[tokio::test]
async fn stores_a_jump_once_a_later_refresh_confirms_it() {
    let fixture = Fixture::create().await;

    fixture.publish_usd_rate("2025-03-11", 30.0).await;
    assert_eq!(fixture.get_usd_rate("2025-03-11"), "1.1");

    fixture.publish_usd_rate("2025-03-12", 31.0).await;
    assert_eq!(fixture.get_usd_rate("2025-03-11"), "30");
}

#[tokio::test]
async fn never_stores_a_one_day_spike() {
    let fixture = Fixture::create().await;

    fixture.publish_usd_rate("2025-03-11", 30.0).await;
    fixture.publish_usd_rate("2025-03-12", 1.09).await;
    fixture.publish_usd_rate("2025-03-13", 30.0).await;

    assert_eq!(fixture.get_usd_rate("2025-03-11"), "1.1");
    assert_eq!(fixture.get_usd_rate("2025-03-13"), "1.09");
}
