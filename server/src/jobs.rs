//! Periodic work. Every instance runs every job, so a job must be idempotent and safe to run
//! concurrently.

use std::panic::AssertUnwindSafe;
use std::time::Duration;

use anyhow::anyhow;
use futures_util::FutureExt;
use futures_util::future::BoxFuture;

use crate::error::ApiResult;
use crate::state::AppState;

const JOB_INTERVAL: Duration = Duration::from_secs(30);

const JOBS: &[Job] = &[
    Job {
        name: "auto_end_work_days",
        run: |state| Box::pin(crate::work_days::auto_end_overdue_days(state)),
    },
    Job {
        name: "delete_expired_credentials",
        run: |state| Box::pin(crate::auth::delete_expired_credentials(state)),
    },
    Job {
        name: "refresh_track_summaries",
        run: |state| Box::pin(crate::timeline::refresh_track_summaries(state)),
    },
    Job {
        name: "remove_erased_files",
        run: |state| Box::pin(crate::deletion_requests::remove_erased_files(state)),
    },
    Job {
        name: "send_invitation_mails",
        run: |state| Box::pin(crate::invitations::send_invitation_mails(state)),
    },
];

struct Job {
    name: &'static str,
    run: fn(&AppState) -> BoxFuture<'_, ApiResult<()>>,
}

pub async fn run_due_jobs(state: &AppState) {
    for job in JOBS {
        run_job(state, job).await;
    }
}

/// Gives each job its own task, so that a slow one delays no other.
pub(crate) fn start_jobs(state: &AppState) {
    for job in JOBS {
        state.spawn_until_shutdown(run_job_periodically(state.clone(), job));
    }
}

async fn run_job_periodically(state: AppState, job: &Job) {
    let mut requests = state.job_requests.subscribe();
    loop {
        run_job(&state, job).await;
        tokio::select! {
            () = tokio::time::sleep(JOB_INTERVAL) => {}
            _ = requests.changed() => {}
        }
    }
}

/// A failure is only logged, because the next run repeats the work.
async fn run_job(state: &AppState, job: &Job) {
    if let Err(error) = catch_panic((job.run)(state)).await {
        tracing::error!(job = job.name, error = error.describe_cause(), "job failed");
    }
}

/// A panic would otherwise end the job's task until the server restarts.
async fn catch_panic(run: impl Future<Output = ApiResult<()>>) -> ApiResult<()> {
    let result = AssertUnwindSafe(run).catch_unwind().await;
    result.map_err(|_| anyhow!("the job panicked"))?
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn panic_becomes_error() {
        let result = catch_panic(async { panic!("defect") }).await;

        assert_eq!(result.unwrap_err().describe_cause(), "the job panicked");
    }
}
