use std::thread::{self, JoinHandle};

use actix_web::dev::ServerHandle;
use actix_web::rt::System;
use dotworth_server::application::Application;
use dotworth_server::config::Config;
use dotworth_server::fx::Observation;
use tokio::sync::oneshot;

use super::client::ApiClient;
use super::database::TestDatabase;
use super::provider::MockProvider;

const SEED_RATES: [(&str, &str, &str); 5] = [
    ("USD", "2025-03-06", "1.25"),
    ("USD", "2025-03-07", "1.08"),
    ("USD", "2025-03-10", "1.1"),
    ("GBP", "2025-03-06", "0.85"),
    ("JPY", "2025-03-07", "162"),
];

pub fn list_seed_observations() -> Vec<Observation> {
    let observations = SEED_RATES.map(|(code, date, rate)| Observation {
        currency: code.parse().unwrap(),
        date: date.parse().unwrap(),
        rate: rate.parse().unwrap(),
    });
    observations.into()
}

pub fn create_config(database: &TestDatabase, variables: &[(&str, &str)]) -> Config {
    let defaults = [("DATABASE_URL", database.url.as_str()), ("PORT", "0")];
    let variables = defaults.iter().chain(variables);
    Config::from_variables(variables.map(|&(name, value)| (name.into(), value.into()))).unwrap()
}

/// One instance of the application, seeded with `SEED_RATES` and stopped with this value.
pub struct TestInstance {
    pub url: String,
    handle: ServerHandle,
    thread: Option<JoinHandle<()>>,
}

impl TestInstance {
    pub async fn start(config: Config) -> Self {
        let (sender, receiver) = oneshot::channel();
        let thread = thread::spawn(|| {
            System::new().block_on(async {
                let application = Application::build(config, list_seed_observations())
                    .await
                    .unwrap();
                sender
                    .send((application.address, application.get_server_handle()))
                    .unwrap();
                application.run_until_stopped().await.unwrap();
            });
        });
        let (address, handle) = receiver.await.expect("the application failed to start");
        Self {
            url: format!("http://{address}"),
            handle,
            thread: Some(thread),
        }
    }
}

impl Drop for TestInstance {
    fn drop(&mut self) {
        // `stop` sends its command at once; its future only waits for completion.
        drop(self.handle.stop(false));
        self.thread.take().unwrap().join().unwrap();
    }
}

/// An instance with its own database and mock provider.
pub struct TestServer {
    pub client: ApiClient,
    _instance: TestInstance,
    pub provider: MockProvider,
    pub database: TestDatabase,
}

impl TestServer {
    pub async fn start() -> Self {
        Self::start_with_variables(&[]).await
    }

    pub async fn start_with_variables(variables: &[(&str, &str)]) -> Self {
        Self::start_with_config(variables, |_| {}).await
    }

    pub async fn start_with_config(
        variables: &[(&str, &str)],
        edit_config: impl FnOnce(&mut Config),
    ) -> Self {
        let database = TestDatabase::create();
        let provider = MockProvider::start().await;
        let mut config =
            create_config(&database, &[&provider.list_variables(), variables].concat());
        edit_config(&mut config);
        let instance = TestInstance::start(config).await;
        Self {
            client: ApiClient::new(instance.url.clone()),
            _instance: instance,
            provider,
            database,
        }
    }
}
