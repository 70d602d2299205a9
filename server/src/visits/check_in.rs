use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::VisitStatus;
use crate::auth::Actor;
use crate::clients::find_client;
use crate::error::{ApiError, ApiResult, ConstraintResultExt};
use crate::geo::Fix;
use crate::live::Audience;
use crate::location_points::add_event_point;
use crate::photos::{PhotoKind, register_photo};
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NOTE_LENGTH, validate_event_time, validate_optional_text};
use crate::work_days::{WorkDay, find_own_work_day};

/// A check-in farther than this from the client's pin is flagged, not rejected.
pub const CLIENT_RADIUS_M: i32 = 200;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CheckIn {
    id: Uuid,
    client_id: Uuid,
    work_day_id: Uuid,
    check_in_at: DateTime<Utc>,
    check_in_lat: f64,
    check_in_lng: f64,
    accuracy_m: f64,
    mocked: Option<bool>,
    /// A new photo id, whose file is then sent to `POST /photos`.
    check_in_selfie_id: Uuid,
    note: Option<String>,
}

pub async fn check_in(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: CheckIn,
) -> ApiResult<()> {
    let check_in_at = validate_event_time("checkInAt", command.check_in_at, transaction.now())?;
    let fix = Fix::validate(
        "checkInLat",
        command.check_in_lat,
        command.check_in_lng,
        command.accuracy_m,
        command.mocked,
    )?;
    let note = validate_optional_text("note", command.note.as_deref(), MAX_NOTE_LENGTH)?;

    let connection = transaction.connection();
    let client = find_client(connection, actor, command.client_id, "clientId").await?;
    let work_day = find_own_work_day(connection, actor, command.work_day_id, "workDayId").await?;
    require_on_duty(&work_day, check_in_at)?;
    let selfie_id = command.check_in_selfie_id;
    register_photo(
        connection,
        actor,
        selfie_id,
        PhotoKind::Selfie,
        "checkInSelfieId",
    )
    .await?;

    let distance_m = client.get_distance_m(fix.coordinate);
    let auto_close_at = get_auto_close_time(connection, &work_day, check_in_at).await?;
    let status = match auto_close_at {
        Some(_) => VisitStatus::Closed,
        None => VisitStatus::Open,
    };

    sqlx::query!(
        "INSERT INTO visits (id, company_id, user_id, client_id, work_day_id, date, check_in_at,
                             check_in_lat, check_in_lng, check_in_selfie_id, accuracy_m, mocked,
                             distance_m, away_from_client, note, check_out_at, status, auto_closed,
                             version, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18,
                 $19, $20)",
        command.id,
        actor.company_id,
        actor.user_id,
        client.id,
        work_day.id,
        work_day.date,
        check_in_at,
        fix.coordinate.lat,
        fix.coordinate.lng,
        selfie_id,
        fix.accuracy_m,
        fix.mocked,
        distance_m,
        distance_m.is_some_and(|distance_m| distance_m > CLIENT_RADIUS_M),
        note,
        auto_close_at,
        status as VisitStatus,
        auto_close_at.is_some(),
        transaction.allocate_version(Audience::Owner(actor.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await
    .on_constraint("visits_one_open_per_user", || {
        ApiError::rejected(
            "visitAlreadyOpen",
            "the user has an open visit; check out first",
        )
    })?;

    add_event_point(transaction, actor.user_id, fix, check_in_at).await?;
    Ok(())
}

fn require_on_duty(work_day: &WorkDay, check_in_at: DateTime<Utc>) -> ApiResult<()> {
    let duty_period = work_day.start_at..=work_day.get_end_bound();
    if duty_period.contains(&check_in_at) {
        return Ok(());
    }
    let message = format!("checkInAt must be in {duty_period:?}, got {check_in_at:?}");
    Err(ApiError::rejected("checkInOffDuty", message).with_field("checkInAt"))
}

/// A late check-in is stored already closed: at its day's end, or at the check-in of a later visit
/// that is still open, whichever comes first.
async fn get_auto_close_time(
    connection: &mut PgConnection,
    work_day: &WorkDay,
    check_in_at: DateTime<Utc>,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    let later_check_in_at = sqlx::query_scalar!(
        "SELECT check_in_at FROM visits WHERE user_id = $1 AND status = 'open' AND check_in_at > $2",
        work_day.user_id,
        check_in_at,
    )
    .fetch_optional(connection)
    .await?;

    Ok([work_day.end_at, later_check_in_at]
        .into_iter()
        .flatten()
        .min())
}
