pub mod client;
pub mod database;
pub mod feed;
pub mod provider;
pub mod server;
pub mod smtp;

use std::time::Duration;

const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let poll_condition = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, poll_condition)
        .await
        .expect("condition is still false after WAIT_TIMEOUT");
}

pub fn read_fixture(name: &str) -> Vec<u8> {
    std::fs::read(format!(
        "{}/tests/fixtures/{name}",
        env!("CARGO_MANIFEST_DIR")
    ))
    .unwrap()
}
