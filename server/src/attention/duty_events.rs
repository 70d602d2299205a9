//! Events that follow from the current time or from the attendance rules.

use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::item::{AttentionDetails, AttentionEvent, AttentionKind};
use super::scope::AttentionScope;
use crate::attendance::{AttendanceDay, DutyStatus, UserRecords, get_duty_status, load_attendance};
use crate::error::ApiResult;
use crate::report_scope::ReportScope;
use crate::team_positions::list_positions;
use crate::track_analysis::MAX_POINT_INTERVAL;
use crate::work_days::derive_work_day_id;

pub async fn list_duty_events(
    connection: &mut PgConnection,
    scope: &AttentionScope,
) -> ApiResult<Vec<AttentionEvent>> {
    let mut events = list_stale_positions(connection, scope).await?;
    events.extend(list_start_events(connection, scope).await?);
    attach_explanations(connection, &mut events).await?;
    Ok(events)
}

async fn list_stale_positions(
    connection: &mut PgConnection,
    scope: &AttentionScope,
) -> sqlx::Result<Vec<AttentionEvent>> {
    let positions = list_positions(
        connection,
        scope.actor.company_id,
        &scope.user_ids,
        scope.now,
    )
    .await?;
    let events = positions.into_iter().filter_map(|position| {
        let located_at = position.recorded_at.min(position.received_at);
        let age = scope.now - located_at;
        let mut event = create_day_event(
            AttentionKind::NoLocation,
            position.user_id,
            position.date,
            located_at,
        );
        event.details.duration_s = Some(age.num_seconds());
        (age > MAX_POINT_INTERVAL).then_some(event)
    });
    Ok(events.collect())
}

async fn list_start_events(
    connection: &mut PgConnection,
    scope: &AttentionScope,
) -> ApiResult<Vec<AttentionEvent>> {
    let report_scope = ReportScope {
        company_id: scope.actor.company_id,
        user_ids: scope.user_ids.clone(),
        from: scope.get_first_date(),
        to: scope.hours.get_shift_date(scope.now),
    };
    let attendance = load_attendance(connection, &report_scope, scope.now).await?;

    let mut events = Vec::new();
    for user in &attendance.users {
        for day in user.derive_days(&attendance.calendar) {
            events.extend(find_late_start(user, &day));
            if day.date == report_scope.to {
                events.extend(find_missing_start(scope, user, &day));
            }
        }
    }
    Ok(events)
}

fn find_late_start(user: &UserRecords, day: &AttendanceDay) -> Option<AttentionEvent> {
    let work_day = day.work_day?;
    (work_day.is_late && day.is_working_day && user.attendance_required).then(|| {
        create_day_event(
            AttentionKind::LateStart,
            day.user_id,
            day.date,
            work_day.start_at,
        )
    })
}

/// A start is missing once it would be late.
fn find_missing_start(
    scope: &AttentionScope,
    user: &UserRecords,
    day: &AttendanceDay,
) -> Option<AttentionEvent> {
    let shift = scope.hours.get_shift(day.date);
    let is_missing =
        get_duty_status(user, day) == DutyStatus::NotStarted && shift.is_late_start(scope.now);
    let kind = AttentionKind::NotStarted;
    is_missing.then(|| create_day_event(kind, day.user_id, day.date, shift.start_at))
}

fn create_day_event(
    kind: AttentionKind,
    user_id: Uuid,
    date: NaiveDate,
    occurred_at: DateTime<Utc>,
) -> AttentionEvent {
    AttentionEvent {
        kind,
        user_id: Some(user_id),
        record_id: Some(derive_work_day_id(user_id, date)),
        client_id: None,
        occurred_at,
        explanation: None,
        details: Json(AttentionDetails {
            date: Some(date),
            ..AttentionDetails::default()
        }),
    }
}

async fn attach_explanations(
    connection: &mut PgConnection,
    events: &mut [AttentionEvent],
) -> sqlx::Result<()> {
    let work_day_ids: Vec<Uuid> = events.iter().filter_map(|event| event.record_id).collect();
    let rows = sqlx::query!(
        r#"SELECT id, explanation AS "explanation!" FROM work_days
           WHERE id = ANY($1) AND explanation IS NOT NULL"#,
        &work_day_ids,
    )
    .map(|row| (row.id, row.explanation))
    .fetch_all(connection)
    .await?;

    let explanations: HashMap<Uuid, String> = rows.into_iter().collect();
    for event in events {
        event.explanation = event
            .record_id
            .and_then(|id| explanations.get(&id).cloned());
    }
    Ok(())
}
