use std::fmt;

use chrono::{DateTime, Utc};

/// A position in the feed, encoded as `<version>.<scope hash>[.<download start in ms>]`.
#[derive(Clone, Copy)]
pub struct Cursor {
    /// The phone has every visible change up to this version.
    pub version: i64,
    pub scope_hash: u64,
    /// Set during an initial download, so that all of its pages use the same cutoff.
    pub download_started_at: Option<DateTime<Utc>>,
}

impl Cursor {
    pub fn parse(text: &str) -> Option<Self> {
        let mut parts = text.splitn(3, '.');
        let version = parts.next()?.parse().ok()?;
        let scope_hash = u64::from_str_radix(parts.next()?, 16).ok()?;
        let download_started_at = match parts.next() {
            Some(time_ms) => Some(parse_time(time_ms)?),
            None => None,
        };
        Some(Self {
            version,
            scope_hash,
            download_started_at,
        })
    }
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{}.{:x}", self.version, self.scope_hash)?;
        if let Some(started_at) = self.download_started_at {
            write!(formatter, ".{}", started_at.timestamp_millis())?;
        }
        Ok(())
    }
}

fn parse_time(time_ms: &str) -> Option<DateTime<Utc>> {
    DateTime::from_timestamp_millis(time_ms.parse().ok()?)
        .filter(|time| *time >= DateTime::UNIX_EPOCH)
}
