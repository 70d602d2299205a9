//! Plans an import of users. Rows match by email and are applied to an in-memory copy of the
//! company's users, managers first, so that a row can name a manager from anywhere in the file.

use std::collections::{HashMap, HashSet};

use itertools::Itertools;
use uuid::Uuid;

use super::row_queue::RowQueue;
use super::users::{UserFields, UserRow};
use crate::error::{ApiError, ApiResult};
use crate::imports::matching::reject_duplicate_row;
use crate::imports::plan::{Numbered, Plan, Stored};
use crate::imports::row_reader::require_value;
use crate::imports::values::{create_match_key, merge_text};
use crate::users::Role;
use crate::validation::{MAX_NAME_LENGTH, validate_text};

type User = Stored<UserFields>;

struct UserDirectory {
    actor_id: Uuid,
    users_by_email: HashMap<String, User>,
    /// Covers the active users and the rows of the file.
    emails_by_name: HashMap<String, HashSet<String>>,
}

pub fn plan_user_changes(
    rows: &[Numbered<UserRow>],
    users: &[User],
    actor_id: Uuid,
) -> Plan<UserFields> {
    let mut plan = Plan::new();
    let rows = remove_duplicate_rows(rows, &mut plan);
    let mut directory = UserDirectory::new(&rows, users, actor_id);
    let mut queue = directory.create_queue(&rows, users);

    while let Some(row) = queue.pop_row() {
        directory.apply_row(row, &mut plan);
        match directory.users_by_email.get(&row.value.email) {
            Some(user) => queue.finalize_user(user),
            // The row of a new user was rejected, so the rows that name them fail too.
            None => queue.unblock_rows(&row.value.email),
        }
    }

    for row in queue.into_blocked_rows() {
        plan.errors
            .push(Numbered::new(row.row_number, reject_cycle()));
    }
    plan
}

fn remove_duplicate_rows<'a>(
    rows: &'a [Numbered<UserRow>],
    plan: &mut Plan<UserFields>,
) -> Vec<&'a Numbered<UserRow>> {
    let mut first_row_numbers = HashMap::new();
    let mut unique_rows = Vec::new();
    for row in rows {
        let first_row_number = *first_row_numbers
            .entry(&row.value.email)
            .or_insert(row.row_number);
        if first_row_number == row.row_number {
            unique_rows.push(row);
        } else {
            plan.errors.push(Numbered::new(
                row.row_number,
                reject_duplicate_row(first_row_number),
            ));
        }
    }
    unique_rows
}

impl UserDirectory {
    fn new(rows: &[&Numbered<UserRow>], users: &[User], actor_id: Uuid) -> Self {
        let active_users = users
            .iter()
            .map(|user| &user.fields)
            .filter(|user| user.active);
        let row_names = rows
            .iter()
            .filter_map(|row| Some((row.value.name.as_ref()?, &row.value.email)));
        let emails_by_name = active_users
            .map(|user| (&user.name, &user.email))
            .chain(row_names)
            .map(|(name, email)| (create_match_key(name), email.clone()))
            .into_grouping_map()
            .collect();
        let users_by_email = users
            .iter()
            .map(|user| (user.fields.email.clone(), user.clone()))
            .collect();
        Self {
            actor_id,
            users_by_email,
            emails_by_name,
        }
    }

    fn create_queue<'a>(&self, rows: &[&'a Numbered<UserRow>], users: &[User]) -> RowQueue<'a> {
        let row_emails: HashSet<_> = rows.iter().map(|row| &row.value.email).collect();
        let is_known_email =
            |email: &String| row_emails.contains(email) || self.users_by_email.contains_key(email);

        let mut queue = RowQueue::default();
        for row in rows {
            let reference = row.value.manager.as_ref();
            let manager_email = reference.and_then(|text| self.resolve_email(text).ok());
            queue.push_row(row, manager_email.filter(is_known_email));
        }
        for user in users {
            if !row_emails.contains(&user.fields.email) {
                queue.finalize_user(user);
            }
        }
        queue
    }

    fn apply_row(&mut self, row: &Numbered<UserRow>, plan: &mut Plan<UserFields>) {
        let stored = self.users_by_email.get(&row.value.email);
        let outcome = self.merge_row(&row.value, stored);
        if let Some(change) = plan.add_outcome(row.row_number, stored, outcome) {
            let user = User {
                id: change.id,
                fields: change.new.clone(),
            };
            self.users_by_email.insert(row.value.email.clone(), user);
        }
    }

    fn merge_row(&self, row: &UserRow, stored: Option<&User>) -> ApiResult<UserFields> {
        if let Some(user) = stored {
            self.validate_update(row, user)?;
        }
        let stored = stored.map(|user| &user.fields);
        let name = merge_text(row.name.as_deref(), stored.map(|user| user.name.as_str()));
        let mut fields = UserFields {
            email: row.email.clone(),
            name: validate_text("name", &require_value("name", name)?, MAX_NAME_LENGTH)?,
            role: row
                .role
                .or(stored.map(|user| user.role))
                .unwrap_or(Role::Employee),
            manager_id: stored.and_then(|user| user.manager_id),
            manager_email: stored.and_then(|user| user.manager_email.clone()),
            active: true,
        };
        if let Some(reference) = &row.manager {
            let manager = self.find_manager(reference)?;
            fields.manager_id = Some(manager.id);
            fields.manager_email = Some(manager.fields.email.clone());
        }
        Ok(fields)
    }

    fn validate_update(&self, row: &UserRow, user: &User) -> ApiResult<()> {
        if !user.fields.active {
            let message = "email belongs to a deactivated user; reactivate them first";
            return Err(ApiError::rejected("userDeactivated", message).with_field("email"));
        }
        // The actor is an admin, so this also guarantees that the company keeps one.
        if user.id == self.actor_id && row.role.is_some_and(|role| role != user.fields.role) {
            let message = "an import cannot change the caller's own role";
            return Err(ApiError::rejected("ownRole", message).with_field("role"));
        }
        Ok(())
    }

    fn find_manager(&self, reference: &str) -> ApiResult<&User> {
        let Some(manager) = self.users_by_email.get(&self.resolve_email(reference)?) else {
            return Err(reject_manager(
                "unknownManager",
                "must be a user or a valid row",
            ));
        };
        if !manager.fields.can_manage() {
            return Err(reject_manager(
                "invalidManager",
                "must be an active manager or admin",
            ));
        }
        Ok(manager)
    }

    /// `reference` is a name or an email address.
    fn resolve_email(&self, reference: &str) -> ApiResult<String> {
        let Some(emails) = self.emails_by_name.get(&create_match_key(reference)) else {
            return Ok(reference.to_lowercase());
        };
        let email = emails.iter().exactly_one().cloned();
        email.map_err(|_| {
            reject_manager(
                "ambiguousManager",
                "is the name of several users; use the email address",
            )
        })
    }
}

fn reject_cycle() -> ApiError {
    reject_manager("managerCycle", "must not lead to a cycle of managers")
}

fn reject_manager(code: &'static str, requirement: &str) -> ApiError {
    ApiError::rejected(code, format!("managerEmail {requirement}")).with_field("managerEmail")
}
