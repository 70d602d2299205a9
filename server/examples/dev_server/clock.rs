use chrono::{DateTime, TimeDelta, Utc};
use fieldstride_server::clock::{Clock, SystemClock};
use tokio::sync::watch;

#[derive(Clone, Copy)]
pub enum ClockMode {
    /// Runs at this distance from the system time.
    Offset(TimeDelta),
    Frozen(DateTime<Utc>),
}

pub struct SettableClock {
    mode: watch::Sender<ClockMode>,
}

impl SettableClock {
    pub fn new() -> Self {
        Self {
            mode: watch::Sender::new(ClockMode::Offset(TimeDelta::zero())),
        }
    }

    pub fn get_offset(&self) -> TimeDelta {
        match *self.mode.borrow() {
            ClockMode::Offset(offset) => offset,
            ClockMode::Frozen(time) => time - SystemClock.now(),
        }
    }

    pub fn set_mode(&self, mode: ClockMode) {
        self.mode.send_replace(mode);
    }
}

impl Clock for SettableClock {
    fn now(&self) -> DateTime<Utc> {
        match *self.mode.borrow() {
            ClockMode::Offset(offset) => SystemClock.now() + offset,
            ClockMode::Frozen(time) => time,
        }
    }
}
