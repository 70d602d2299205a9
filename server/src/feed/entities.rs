use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::FeedQuery;
use super::changes::SerializedChange;
use crate::error::ApiResult;

/// Takes one `Record => module::function` per entity. `module::Record` has the fields `id` and
/// `version`; `function` returns the records that match a [`FeedQuery`].
macro_rules! define_entities {
    ($($record:ident => $module:ident::$list_changes:ident,)+) => {
        $(use crate::$module::$record;)+

        #[derive(Clone, Copy, Debug, sqlx::Type)]
        #[sqlx(type_name = "text", rename_all = "camelCase")]
        pub enum Entity {
            $($record,)+
        }

        pub const ENTITIES: &[Entity] = &[$(Entity::$record,)+];

        /// The current state of one record; `record` is null after a deletion.
        #[derive(Serialize, ToSchema)]
        #[serde(tag = "entity", rename_all = "camelCase")]
        pub enum Change {
            $($record { id: Uuid, #[schema(required)] record: Option<Box<$record>> },)+
        }

        pub fn create_deletion(entity: Entity, id: Uuid) -> Change {
            match entity {
                $(Entity::$record => Change::$record { id, record: None },)+
            }
        }

        pub async fn list_entity_changes(
            connection: &mut PgConnection,
            entity: Entity,
            query: &FeedQuery,
        ) -> ApiResult<Vec<SerializedChange>> {
            let mut changes = Vec::new();
            match entity {
                $(Entity::$record => {
                    for record in crate::$module::$list_changes(connection, query).await? {
                        let (id, version) = (record.id, record.version);
                        let change = Change::$record { id, record: Some(Box::new(record)) };
                        changes.push(SerializedChange::new(version, &change)?);
                    }
                })+
            }
            Ok(changes)
        }
    };
}

define_entities! {
    Client => clients::list_changes,
    Company => companies::list_changes,
    DeletionRequest => deletion_requests::list_changes,
    Dispatch => dispatches::list_changes,
    Holiday => holidays::list_changes,
    LeaveRequest => leave_requests::list_changes,
    Order => orders::list_changes,
    Payment => payments::list_changes,
    Product => products::list_changes,
    Task => tasks::list_changes,
    User => users::list_changes,
    Visit => visits::list_changes,
    VisitPlan => visit_plans::list_changes,
    WorkDay => work_days::list_changes,
    WorkSchedule => work_schedules::list_changes,
}
