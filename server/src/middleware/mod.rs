pub mod app_version;
pub mod cors;
pub mod request_log;
