use diesel::connection::SimpleConnection;
use diesel::{Connection, PgConnection};
use reqwest::Url;
use uuid::Uuid;

/// An empty database on the PostgreSQL server in `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    name: String,
    pub url: String,
}

impl TestDatabase {
    pub fn create() -> Self {
        let name = format!("dotworth_test_{}", Uuid::new_v4().simple());
        execute_admin_sql(&format!("CREATE DATABASE {name}"));
        Self {
            url: build_database_url(&name),
            name,
        }
    }

    /// Refuses new connections and terminates the open ones.
    pub fn start_outage(&self) {
        let name = &self.name;
        execute_admin_sql(&format!("ALTER DATABASE {name} ALLOW_CONNECTIONS false"));
        execute_admin_sql(&format!(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = '{name}'"
        ));
    }

    pub fn end_outage(&self) {
        execute_admin_sql(&format!(
            "ALTER DATABASE {} ALLOW_CONNECTIONS true",
            self.name
        ));
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        execute_admin_sql(&format!("DROP DATABASE {} WITH (FORCE)", self.name));
    }
}

fn build_database_url(name: &str) -> String {
    let server_url = std::env::var("DATABASE_URL")
        .unwrap_or_else(|_| "postgres://postgres@localhost/postgres".to_owned());
    let mut url = Url::parse(&server_url).expect("DATABASE_URL is not a URL");
    url.set_path(name);
    url.into()
}

fn execute_admin_sql(sql: &str) {
    PgConnection::establish(&build_database_url("postgres"))
        .expect("cannot connect to the PostgreSQL server in DATABASE_URL")
        .batch_execute(sql)
        .unwrap();
}
