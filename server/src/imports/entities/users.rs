use itertools::Itertools;
use serde_json::{Value, json};
use sqlx::PgConnection;
use uuid::Uuid;

use super::headers::USER_VOCABULARY;
use super::user_directory::plan_user_changes;
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::imports::pipeline::Importer;
use crate::imports::plan::{Change, Numbered, Plan, RecordFields, Stored, collect_column};
use crate::imports::row_reader::{RowReader, require_value};
use crate::imports::values::create_word_key;
use crate::imports::vocabulary::{Vocabulary, Words};
use crate::invitations::enqueue_invitation_mails;
use crate::language::Language;
use crate::live::{Audience, Event};
use crate::mail::validate_email;
use crate::transaction::CompanyTransaction;
use crate::users::{Role, reassign_reports_of_employees};

const ROLE_NAMES: [(Role, Words); 3] = [
    (
        Role::Employee,
        Words("employee salesperson salesrep empleado empleada vendedor vendedora"),
    ),
    (
        Role::Manager,
        Words("manager supervisor supervisora responsable gerente"),
    ),
    (
        Role::Admin,
        Words("admin administrator administrador administradora"),
    ),
];

#[derive(Clone, Copy)]
pub struct UserImporter {
    pub actor_id: Uuid,
    pub language: Language,
}

pub struct UserRow {
    pub email: String,
    pub name: Option<String>,
    pub role: Option<Role>,
    /// The manager's email address or name.
    pub manager: Option<String>,
}

#[derive(Clone, PartialEq)]
pub struct UserFields {
    /// Empty for an erased user, whom no row matches but who is still part of the hierarchy.
    pub email: String,
    pub name: String,
    pub role: Role,
    pub manager_id: Option<Uuid>,
    pub manager_email: Option<String>,
    pub active: bool,
}

impl Importer for UserImporter {
    type Row = UserRow;
    type Fields = UserFields;

    const VOCABULARY: &Vocabulary = &USER_VOCABULARY;

    fn authorize(actor: &Actor) -> ApiResult<()> {
        actor.require_admin()
    }

    fn parse_row(reader: &RowReader) -> ApiResult<UserRow> {
        let name = match (reader.read_text("name")?, reader.read_text("lastName")?) {
            (Some(first_name), Some(last_name)) => Some(format!("{first_name} {last_name}")),
            (name, _) => name,
        };
        Ok(UserRow {
            email: validate_email(&require_value("email", reader.read_text("email")?)?)?,
            name,
            role: reader
                .read_text("role")?
                .as_deref()
                .map(parse_role)
                .transpose()?,
            manager: reader.read_text("managerEmail")?,
        })
    }

    async fn load_records(
        connection: &mut PgConnection,
        company_id: Uuid,
    ) -> sqlx::Result<Vec<Stored<UserFields>>> {
        sqlx::query!(
            r#"SELECT users.id AS "id!", coalesce(users.email, '') AS "email!",
                      users.name AS "name!", users.role AS "role!: Role",
                      users.active AS "active!", users.manager_id AS "manager_id?",
                      managers.email AS "manager_email?"
               FROM users LEFT JOIN users managers ON managers.id = users.manager_id
               WHERE users.company_id = $1"#,
            company_id,
        )
        .map(|user| Stored {
            id: user.id,
            fields: UserFields {
                email: user.email,
                name: user.name,
                role: user.role,
                manager_id: user.manager_id,
                manager_email: user.manager_email,
                active: user.active,
            },
        })
        .fetch_all(connection)
        .await
    }

    fn plan_changes(
        self,
        rows: &[Numbered<UserRow>],
        records: &[Stored<UserFields>],
    ) -> Plan<UserFields> {
        plan_user_changes(rows, records, self.actor_id)
    }

    async fn save_changes(
        self,
        transaction: &mut CompanyTransaction,
        changes: &[Change<UserFields>],
    ) -> ApiResult<()> {
        transaction.publish(Event::VisibilityChanged);
        upsert_users(transaction, changes, self.actor_id).await?;
        reassign_reports_of_employees(transaction).await?;

        let creations = changes.iter().filter(|change| change.old.is_none());
        let invited_ids = creations.map(|change| change.id).collect_vec();
        enqueue_invitation_mails(transaction, &invited_ids, self.language).await
    }
}

fn parse_role(text: &str) -> ApiResult<Role> {
    let key = create_word_key(text);
    let role = ROLE_NAMES
        .iter()
        .find_map(|(role, names)| names.contains(&key).then_some(*role));
    role.ok_or_else(|| {
        ApiError::invalid(
            "role",
            format!("role must be employee, manager or admin, got \"{text:.80}\""),
        )
    })
}

async fn upsert_users(
    transaction: &mut CompanyTransaction,
    changes: &[Change<UserFields>],
    inviter_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO users (id, email, name, role, manager_id, active, attendance_required,
                            invited_by_id, company_id, version, updated_at)
         SELECT id, email, name, role, manager_id, true, role <> 'admin',
                $6, $7, $8::bigint + ordinal - 1, $9
         FROM unnest($1::uuid[], $2::text[], $3::text[], $4::user_role[], $5::uuid[])
              WITH ORDINALITY AS imported (id, email, name, role, manager_id, ordinal)
         ON CONFLICT (id) DO UPDATE
         SET name = excluded.name, role = excluded.role, manager_id = excluded.manager_id,
             version = excluded.version, updated_at = excluded.updated_at",
        &collect_column(changes, |change| change.id),
        collect_column(changes, |change| change.new.email.as_str()) as _,
        collect_column(changes, |change| change.new.name.as_str()) as _,
        collect_column(changes, |change| change.new.role) as _,
        collect_column(changes, |change| change.new.manager_id) as _,
        inviter_id,
        transaction.company_id(),
        transaction.allocate_versions(Audience::Company, changes.len()),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

impl UserFields {
    pub fn can_manage(&self) -> bool {
        self.active && self.role != Role::Employee
    }
}

impl RecordFields for UserFields {
    fn get_name(&self) -> &str {
        &self.name
    }

    fn list_values(&self) -> Vec<(&'static str, Value)> {
        vec![
            ("name", json!(self.name)),
            ("email", json!(self.email)),
            ("role", json!(self.role)),
            ("managerEmail", json!(self.manager_email)),
        ]
    }
}
