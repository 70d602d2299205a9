use std::iter::repeat_n;

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::command::Command;
use super::dispatch::{apply_once, to_outcome};
use super::item::{Outcome, PointCommand, SyncItem, SyncOperation};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::location_points::{LocationPointCommand, NewPoint, PointBatch};
use crate::state::AppState;

/// A request's items, with consecutive location points of one work day merged into one step.
pub struct Batch {
    steps: Vec<Step>,
}

pub struct BatchResult {
    /// One per item.
    pub outcomes: Vec<Outcome>,
    pub requires_pull: bool,
}

enum Step {
    Reject(ApiError),
    ApplyCommand {
        item_id: Uuid,
        command: Box<Command>,
    },
    InsertPoints(PointBatch),
}

impl Batch {
    pub fn new(items: impl Iterator<Item = ApiResult<SyncItem>>, now: DateTime<Utc>) -> Self {
        let mut batch = Self { steps: Vec::new() };
        for item in items {
            if let Err(error) = item.and_then(|item| batch.push_item(item, now)) {
                batch.steps.push(Step::Reject(error));
            }
        }
        batch
    }

    pub fn list_work_day_ids(&self) -> Vec<Uuid> {
        self.steps
            .iter()
            .filter_map(Step::get_work_day_id)
            .collect()
    }

    /// After an error, the earlier items stay committed.
    pub async fn apply(self, state: &AppState, actor: &Actor) -> ApiResult<BatchResult> {
        let mut outcomes = Vec::new();
        let mut requires_pull = false;
        for step in self.steps {
            match step {
                Step::Reject(error) => outcomes.push(Err(error.to_body())),
                Step::ApplyCommand { item_id, command } => {
                    // Boxed: this future embeds every handler's state, which a request that
                    // holds only points would otherwise allocate too.
                    outcomes.push(Box::pin(apply_once(state, actor, item_id, *command)).await?);
                }
                Step::InsertPoints(batch) => {
                    let result = batch.insert(state, actor).await;
                    requires_pull |=
                        matches!(&result, Ok(insertion) if insertion.has_tracking_stopped);
                    let outcome = to_outcome(result.map(|_| ()))?;
                    outcomes.extend(repeat_n(outcome, batch.points.len()));
                }
            }
        }
        Ok(BatchResult {
            outcomes,
            requires_pull,
        })
    }

    fn push_item(&mut self, item: SyncItem, now: DateTime<Utc>) -> ApiResult<()> {
        match item.operation {
            SyncOperation::Command(command) => {
                self.steps.push(Step::ApplyCommand {
                    item_id: item.id,
                    command,
                });
            }
            SyncOperation::Point(PointCommand::LocationPoint(LocationPointCommand::Create(
                command,
            ))) => {
                self.push_point(command.work_day_id, command.validate(now)?);
            }
        }
        Ok(())
    }

    fn push_point(&mut self, work_day_id: Uuid, point: NewPoint) {
        match self.steps.last_mut() {
            Some(Step::InsertPoints(batch)) if batch.work_day_id == work_day_id => {
                batch.points.push(point)
            }
            _ => self.steps.push(Step::InsertPoints(PointBatch {
                work_day_id,
                points: vec![point],
            })),
        }
    }
}

impl Step {
    fn get_work_day_id(&self) -> Option<Uuid> {
        match self {
            Self::InsertPoints(batch) => Some(batch.work_day_id),
            Self::ApplyCommand { command, .. } if let Command::WorkDay(command) = &**command => {
                Some(command.get_work_day_id())
            }
            _ => None,
        }
    }
}
