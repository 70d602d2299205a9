use std::sync::Mutex;
use std::sync::atomic::{AtomicBool, Ordering};

use anyhow::ensure;
use chrono::{DateTime, Utc};
use fieldstride_server::clock::Clock;
use fieldstride_server::mail::{Mail, Mailer};
use futures_util::future::BoxFuture;

/// Returns the time that was last set.
#[derive(Default)]
pub struct FakeClock(Mutex<DateTime<Utc>>);

impl FakeClock {
    pub fn set(&self, time: DateTime<Utc>) {
        *self.0.lock().unwrap() = time;
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}

#[derive(Default)]
pub struct FakeMailer {
    sent_mail: Mutex<Vec<Mail>>,
    is_failing: AtomicBool,
}

impl FakeMailer {
    pub fn list_sent_mail(&self) -> Vec<Mail> {
        self.sent_mail.lock().unwrap().clone()
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::Relaxed);
    }
}

impl Mailer for FakeMailer {
    fn send(&self, mail: Mail) -> BoxFuture<'_, anyhow::Result<()>> {
        Box::pin(async move {
            ensure!(!self.is_failing.load(Ordering::Relaxed), "SMTP is down");
            self.sent_mail.lock().unwrap().push(mail);
            Ok(())
        })
    }
}
