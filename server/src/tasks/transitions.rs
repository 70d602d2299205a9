//! The rules for changing a task's status. They do no I/O and check no permission.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::record::{Task, TaskStatus};
use crate::error::{ApiError, ApiResult};

impl Task {
    pub(super) fn start(&mut self, started_at: DateTime<Utc>) -> ApiResult<()> {
        self.require_not_done()?;
        if self.started_at.is_some() {
            return Err(ApiError::rejected(
                "taskAlreadyStarted",
                "the task already has a startedAt",
            ));
        }
        self.clear_cancellation();
        self.started_at = Some(started_at);
        self.set_status(TaskStatus::InProgress, started_at);
        Ok(())
    }

    /// `ended_at` is clamped to `started_at`, in case the phone's clock moved back.
    pub(super) fn end(&mut self, ended_at: DateTime<Utc>, note: Option<String>) -> ApiResult<()> {
        self.require_not_done()?;
        let Some(started_at) = self.started_at else {
            return Err(ApiError::rejected(
                "taskNotStarted",
                "the task has no startedAt",
            ));
        };
        let ended_at = ended_at.max(started_at);
        self.clear_cancellation();
        self.ended_at = Some(ended_at);
        self.note = note;
        self.set_status(TaskStatus::Done, ended_at);
        Ok(())
    }

    /// The first of two cancellations stands.
    pub(super) fn cancel(
        &mut self,
        cancelled_at: DateTime<Utc>,
        cancelled_by_id: Uuid,
        reason: Option<String>,
    ) -> ApiResult<()> {
        self.require_not_done()?;
        if self.status != TaskStatus::Cancelled {
            self.cancelled_at = Some(cancelled_at);
            self.cancelled_by_id = Some(cancelled_by_id);
            self.cancel_reason = reason;
            self.set_status(TaskStatus::Cancelled, cancelled_at);
        }
        Ok(())
    }

    fn require_not_done(&self) -> ApiResult<()> {
        if self.status == TaskStatus::Done {
            return Err(ApiError::rejected(
                "taskAlreadyDone",
                "the task's status is done",
            ));
        }
        Ok(())
    }

    /// Work that arrives for a cancelled task was done without knowing of the cancellation.
    fn clear_cancellation(&mut self) {
        if self.status == TaskStatus::Cancelled {
            self.worked_after_cancellation = true;
            self.cancelled_at = None;
            self.cancelled_by_id = None;
            self.cancel_reason = None;
        }
    }

    fn set_status(&mut self, status: TaskStatus, changed_at: DateTime<Utc>) {
        self.status = status;
        self.status_changed_at = changed_at;
    }
}
