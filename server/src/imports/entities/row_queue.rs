//! Orders the rows of a user import from the top of the hierarchy down, in linear time.
//!
//! A user is resolved once no remaining row can change their manager, or that of anyone above
//! them. A row is blocked until the manager that it names is resolved, so a row that leaves the
//! queue cannot close a cycle.

use std::collections::{HashMap, HashSet, VecDeque};

use uuid::Uuid;

use super::users::{UserFields, UserRow};
use crate::imports::plan::{Numbered, Stored};

type Row = Numbered<UserRow>;
type User = Stored<UserFields>;

#[derive(Default)]
pub struct RowQueue<'a> {
    ready_rows: VecDeque<&'a Row>,
    blocked_rows_by_manager_email: HashMap<String, Vec<&'a Row>>,
    unresolved_users_by_manager_id: HashMap<Uuid, Vec<User>>,
    resolved_ids: HashSet<Uuid>,
}

impl<'a> RowQueue<'a> {
    /// Must precede every call of `finalize_user`.
    pub fn push_row(&mut self, row: &'a Row, manager_email: Option<String>) {
        match manager_email {
            Some(email) => {
                let rows = self.blocked_rows_by_manager_email.entry(email);
                rows.or_default().push(row);
            }
            None => self.ready_rows.push_back(row),
        }
    }

    pub fn pop_row(&mut self) -> Option<&'a Row> {
        self.ready_rows.pop_front()
    }

    /// Records that no remaining row changes `user`, which can resolve them and their reports.
    pub fn finalize_user(&mut self, user: &User) {
        let mut stack = vec![user.clone()];
        while let Some(user) = stack.pop() {
            if let Some(manager_id) = user.fields.manager_id
                && !self.resolved_ids.contains(&manager_id)
            {
                let users = self.unresolved_users_by_manager_id.entry(manager_id);
                users.or_default().push(user);
            } else {
                self.resolved_ids.insert(user.id);
                self.unblock_rows(&user.fields.email);
                let reports = self.unresolved_users_by_manager_id.remove(&user.id);
                stack.extend(reports.unwrap_or_default());
            }
        }
    }

    pub fn unblock_rows(&mut self, manager_email: &str) {
        let rows = self.blocked_rows_by_manager_email.remove(manager_email);
        self.ready_rows.extend(rows.unwrap_or_default());
    }

    /// Once `pop_row` returns `None`, these are the rows in or below a cycle.
    pub fn into_blocked_rows(self) -> impl Iterator<Item = &'a Row> {
        self.blocked_rows_by_manager_email.into_values().flatten()
    }
}
