use std::net::IpAddr;
use std::sync::Arc;
use std::time::{Duration, Instant};

use moka::policy::EvictionPolicy;
use moka::sync::Cache;
use parking_lot::Mutex;

use crate::error::ApiError;

const MINUTE: Duration = Duration::from_secs(60);
const DAY: Duration = Duration::from_secs(24 * 60 * 60);
const MAX_CLIENT_COUNT: u64 = 100_000;

/// Counts calls in a fixed window that starts with its first call.
#[derive(Default)]
struct Window {
    end_time: Option<Instant>,
    call_count: u32,
}

impl Window {
    /// Returns the seconds until the window ends when it is full, or `None` when a call is allowed.
    fn get_retry_delay(&self, limit: u32, now: Instant) -> Option<u64> {
        let end_time = self.end_time.filter(|&end_time| now < end_time)?;
        (self.call_count >= limit).then(|| (end_time - now).as_secs_f64().ceil() as u64)
    }

    fn record_call(&mut self, duration: Duration, now: Instant) {
        if self.end_time.is_none_or(|end_time| now >= end_time) {
            self.end_time = Some(now + duration);
            self.call_count = 0;
        }
        self.call_count += 1;
    }
}

#[derive(Default)]
struct ClientUsage {
    minute: Window,
    day: Window,
}

/// Limits the AI calls of each client address, in this instance's memory.
pub struct ClientLimiter {
    limit_per_minute: u32,
    limit_per_day: u32,
    usage_by_client: Cache<IpAddr, Arc<Mutex<ClientUsage>>>,
}

impl ClientLimiter {
    pub fn new(limit_per_minute: u32, limit_per_day: u32) -> Self {
        let usage_by_client = Cache::builder()
            .max_capacity(MAX_CLIENT_COUNT)
            // The default policy may refuse to admit a new client, which would leave it unlimited.
            .eviction_policy(EvictionPolicy::lru())
            .time_to_idle(DAY)
            .build();
        Self {
            limit_per_minute,
            limit_per_day,
            usage_by_client,
        }
    }

    /// A refused call counts against neither limit.
    pub fn record_call(&self, client: IpAddr, now: Instant) -> Result<(), ApiError> {
        let usage = self.usage_by_client.get_with(client, Arc::default);
        let mut usage = usage.lock();
        if let Some(retry_after_seconds) = usage.day.get_retry_delay(self.limit_per_day, now) {
            return Err(ApiError::DailyLimitReached {
                limit: self.limit_per_day,
                retry_after_seconds,
            });
        }
        if let Some(retry_after_seconds) = usage.minute.get_retry_delay(self.limit_per_minute, now)
        {
            return Err(ApiError::MinuteLimitReached {
                limit: self.limit_per_minute,
                retry_after_seconds,
            });
        }
        usage.minute.record_call(MINUTE, now);
        usage.day.record_call(DAY, now);
        Ok(())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Returns whether each call is allowed, given its time in seconds.
    fn record_calls<const N: usize>(limiter: ClientLimiter, call_times: [u64; N]) -> [bool; N] {
        let client = IpAddr::from([192, 0, 2, 1]);
        let start_time = Instant::now();
        call_times.map(|seconds| {
            let now = start_time + Duration::from_secs(seconds);
            limiter.record_call(client, now).is_ok()
        })
    }

    #[test]
    fn resets_the_minute_limit_after_60_seconds() {
        let results = record_calls(ClientLimiter::new(2, 100), [0, 1, 59, 60]);
        assert_eq!(results, [true, true, false, true]);
    }

    #[test]
    fn resets_the_daily_limit_after_24_hours() {
        let results = record_calls(ClientLimiter::new(100, 2), [0, 600, 86_399, 86_400]);
        assert_eq!(results, [true, true, false, true]);
    }

    #[test]
    fn does_not_count_refused_calls_against_the_daily_limit() {
        let results = record_calls(ClientLimiter::new(1, 2), [0, 1, 2, 60]);
        assert_eq!(results, [true, false, false, true]);
    }
}
