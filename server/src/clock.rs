use chrono::{DateTime, SubsecRound, Utc};

/// The server's only source of the current time. SQL binds this value and never calls `now()`.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    /// Truncated to milliseconds, the precision of the app's timestamps.
    fn now(&self) -> DateTime<Utc> {
        Utc::now().trunc_subsecs(3)
    }
}
