//! Groups a request's items so that they share commits, with the same results as one by one.

use std::collections::BTreeMap;
use std::iter::zip;

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::command::Command;
use super::dispatch::{CommandItem, apply_once, to_outcome};
use super::item::{Outcome, PointCommand, SyncItem, SyncOperation};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::location_points::{LocationPointCommand, NewPoint, PointBatch};
use crate::state::AppState;

/// Bounds how long one request holds the company lock.
const MAX_COMMANDS_PER_GROUP: usize = 10;

pub struct Batch {
    groups: Vec<ItemGroup>,
    result: BatchResult,
}

#[derive(Default)]
pub struct BatchResult {
    pub outcomes_by_index: BTreeMap<usize, Outcome>,
    pub requires_pull: bool,
}

/// Consecutive items, each with its index in the request. The points are inserted first, and the
/// commands then share one transaction.
#[derive(Default)]
struct ItemGroup {
    points_by_work_day_id: BTreeMap<Uuid, Vec<(usize, NewPoint)>>,
    commands: Vec<(usize, CommandItem)>,
}

impl Batch {
    pub fn new(items: impl Iterator<Item = ApiResult<SyncItem>>, now: DateTime<Utc>) -> Self {
        let mut groups = Vec::new();
        let mut group = ItemGroup::default();
        let mut result = BatchResult::default();
        for (index, item) in items.enumerate() {
            if let Err(error) = item.and_then(|item| group.add_item(index, item, now)) {
                result.outcomes_by_index.insert(index, Err(error.to_body()));
            }
            if group.is_complete() {
                groups.push(std::mem::take(&mut group));
            }
        }
        groups.push(group);
        Self { groups, result }
    }

    pub fn list_work_day_ids(&self) -> Vec<Uuid> {
        let mut ids = Vec::new();
        for group in &self.groups {
            ids.extend(group.points_by_work_day_id.keys());
            for (_, item) in &group.commands {
                if let Command::WorkDay(command) = &*item.command {
                    ids.push(command.get_work_day_id());
                }
            }
        }
        ids
    }

    /// After an error, whatever has committed stays.
    pub async fn apply(self, state: &AppState, actor: &Actor) -> ApiResult<BatchResult> {
        let mut result = self.result;
        for group in self.groups {
            group.apply(state, actor, &mut result).await?;
        }
        Ok(result)
    }
}

impl ItemGroup {
    fn add_item(&mut self, index: usize, item: SyncItem, now: DateTime<Utc>) -> ApiResult<()> {
        let SyncItem { id, operation } = item;
        match operation {
            SyncOperation::Command(command) => {
                self.commands.push((index, CommandItem { id, command }));
            }
            SyncOperation::Point(PointCommand::LocationPoint(command)) => {
                let LocationPointCommand::Create(command) = command;
                let point = command.validate(now)?;
                let points = self.points_by_work_day_id.entry(command.work_day_id);
                points.or_default().push((index, point));
            }
        }
        Ok(())
    }

    /// Work days and users decide which points are stored and what the actor may do, so the items
    /// after a change to one wait for its commit.
    fn is_complete(&self) -> bool {
        let last_command = self.commands.last().map(|(_, item)| &*item.command);
        self.commands.len() == MAX_COMMANDS_PER_GROUP
            || matches!(
                last_command,
                Some(Command::WorkDay(_) | Command::User(_) | Command::DeletionRequest(_))
            )
    }

    async fn apply(
        self,
        state: &AppState,
        actor: &Actor,
        result: &mut BatchResult,
    ) -> ApiResult<()> {
        for (work_day_id, indexed_points) in self.points_by_work_day_id {
            let (indexes, points): (Vec<_>, _) = indexed_points.into_iter().unzip();
            let batch = PointBatch::new(*actor, work_day_id, state.clock.now(), points);
            let insertion = batch.insert(state).await;
            result.requires_pull |=
                matches!(&insertion, Ok(insertion) if insertion.has_tracking_stopped);
            let outcome = to_outcome(insertion.map(|_| ()))?;
            for index in indexes {
                result.outcomes_by_index.insert(index, outcome.clone());
            }
        }

        if !self.commands.is_empty() {
            let (indexes, items): (Vec<_>, _) = self.commands.into_iter().unzip();
            // Boxed: this future embeds every handler's state, which a request that holds only
            // points would otherwise allocate too.
            let outcomes = Box::pin(apply_once(state, actor, items)).await?;
            result.outcomes_by_index.extend(zip(indexes, outcomes));
        }
        Ok(())
    }
}
