//! The rules for changing a dispatch and its stops. They do no I/O and check no permission.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::record::{Dispatch, DispatchStatus, DispatchStop, StopState};
use crate::error::{ApiError, ApiResult};
use crate::work_window::WorkHours;

pub enum Mark {
    Arrival,
    Delivery,
    Skip { reason: String },
}

impl Mark {
    pub fn get_state(&self) -> StopState {
        match self {
            Self::Arrival => StopState::Arrived,
            Self::Delivery => StopState::Delivered,
            Self::Skip { .. } => StopState::Skipped,
        }
    }
}

impl DispatchStop {
    /// Returns `marked_at` as stored: at least `arrived_at`, in case the phone's clock moved back.
    pub(super) fn apply_mark(
        &mut self,
        mark: Mark,
        marked_at: DateTime<Utc>,
    ) -> ApiResult<DateTime<Utc>> {
        self.require_not_delivered()?;
        if self.state == StopState::Skipped {
            let message = format!("stop {} is skipped and must be reopened first", self.seq);
            return Err(ApiError::rejected("stopSkipped", message));
        }

        let marked_at = marked_at.max(self.arrived_at.unwrap_or(marked_at));
        self.state = mark.get_state();
        match mark {
            Mark::Arrival => self.arrived_at = Some(marked_at),
            Mark::Delivery => self.delivered_at = Some(marked_at),
            Mark::Skip { reason } => {
                self.skipped_at = Some(marked_at);
                self.skip_reason = Some(reason);
            }
        }
        Ok(marked_at)
    }

    /// Resets a skipped stop on the date of its skip, which an overnight shift extends.
    pub(super) fn reopen(
        &mut self,
        reopened_at: DateTime<Utc>,
        hours: &WorkHours,
    ) -> ApiResult<()> {
        self.require_not_delivered()?;
        let skip_date = hours.get_date(self.skipped_at.unwrap_or(reopened_at));
        if hours.get_date(reopened_at) > skip_date
            && reopened_at > hours.get_shift(skip_date).get_auto_end_at()
        {
            let message = format!("reopenedAt must be on {skip_date}, got {reopened_at}");
            return Err(ApiError::rejected("stopReopenExpired", message).with_field("reopenedAt"));
        }

        *self = Self {
            seq: self.seq,
            client_id: self.client_id,
            ..Self::default()
        };
        Ok(())
    }

    fn require_not_delivered(&self) -> ApiResult<()> {
        if self.state == StopState::Delivered {
            let message = format!("stop {} is delivered", self.seq);
            return Err(ApiError::rejected("stopAlreadyDelivered", message));
        }
        Ok(())
    }
}

impl Dispatch {
    pub(super) fn find_stop(&mut self, seq: i32) -> ApiResult<&mut DispatchStop> {
        let stop = self.stops.iter_mut().find(|stop| stop.seq == seq);
        stop.ok_or(ApiError::NotFound("seq"))
    }

    /// Derives the status after a change to a stop. Work that arrives for a cancelled dispatch was
    /// done without knowing of the cancellation, and clears it.
    pub(super) fn record_work(&mut self, worked_at: DateTime<Utc>) {
        self.worked_after_cancellation |= self.status == DispatchStatus::Cancelled;
        self.cancelled_at = None;
        self.cancelled_by_id = None;
        self.cancel_reason = None;

        let closing_times: Option<Vec<_>> =
            self.stops.iter().map(DispatchStop::get_closed_at).collect();
        self.started_at = Some(worked_at.min(self.started_at.unwrap_or(worked_at)));
        self.completed_at = closing_times.and_then(|times| times.into_iter().max());
        self.status = match self.completed_at {
            Some(_) => DispatchStatus::Completed,
            None => DispatchStatus::InProgress,
        };
    }

    /// The first of two cancellations stands.
    pub(super) fn cancel(
        &mut self,
        cancelled_at: DateTime<Utc>,
        cancelled_by_id: Uuid,
        reason: Option<String>,
    ) -> ApiResult<()> {
        if self.status == DispatchStatus::Completed {
            let message = "the dispatch's status is completed";
            return Err(ApiError::rejected("dispatchCompleted", message));
        }
        if self.status != DispatchStatus::Cancelled {
            self.status = DispatchStatus::Cancelled;
            self.cancelled_at = Some(cancelled_at);
            self.cancelled_by_id = Some(cancelled_by_id);
            self.cancel_reason = reason;
        }
        Ok(())
    }
}
