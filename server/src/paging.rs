//! Filters and keyset pagination for the record lists, which are ordered by a time and an id,
//! newest first.

use chrono::{DateTime, NaiveDate, NaiveTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::validation::{validate_date, validate_date_order};
use crate::visibility::resolve_user_filter;

const PAGE_SIZE: usize = 50;
const MIN_DATE: NaiveDate = NaiveDate::from_ymd_opt(1, 1, 1).expect("valid date");
const MAX_DATE: NaiveDate = NaiveDate::from_ymd_opt(9999, 12, 31).expect("valid date");
/// Every record of a date is earlier than that date's UTC midnight plus this, even at the end of
/// an overnight shift in the westernmost zone.
const MAX_TIME_AFTER_DATE: TimeDelta = TimeDelta::hours(60);

type SortKey = (DateTime<Utc>, Uuid);

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ListFilter {
    pub user_id: Option<Uuid>,
    pub client_id: Option<Uuid>,
    /// The first company date, inclusive.
    pub from: Option<NaiveDate>,
    /// The last company date, inclusive.
    pub to: Option<NaiveDate>,
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
}

/// The parameters of a list's SQL, with visibility applied and absent bounds filled in.
pub struct ListQuery {
    pub company_id: Uuid,
    /// The argument of the SQL function `matches_user_filter`; `None` for the whole company.
    pub user_ids: Option<Vec<Uuid>>,
    pub client_id: Option<Uuid>,
    pub from: NaiveDate,
    pub to: NaiveDate,
    pub before_time: DateTime<Utc>,
    pub before_id: Uuid,
    /// One more than a page: the extra row shows that another page follows.
    pub limit: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// Null on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl ListFilter {
    pub async fn resolve(
        &self,
        connection: &mut PgConnection,
        actor: &Actor,
    ) -> ApiResult<ListQuery> {
        let from = self
            .from
            .map_or(Ok(MIN_DATE), |date| validate_date("from", date))?;
        let to = self
            .to
            .map_or(Ok(MAX_DATE), |date| validate_date("to", date))?;
        validate_date_order("to", from, to)?;
        let (before_time, before_id) = match &self.cursor {
            // Starts the index scan near `to` instead of at the newest record.
            None => (to_sort_time(to) + MAX_TIME_AFTER_DATE, Uuid::max()),
            Some(cursor) => decode_cursor(cursor)
                .ok_or_else(|| ApiError::invalid("cursor", "cursor must be a nextCursor value"))?,
        };

        Ok(ListQuery {
            company_id: actor.company_id,
            user_ids: resolve_user_filter(connection, actor, self.user_id).await?,
            client_id: self.client_id,
            from,
            to,
            before_time,
            before_id,
            limit: PAGE_SIZE as i64 + 1,
        })
    }
}

impl<T> Page<T> {
    /// `get_sort_key` returns the two columns of the query's `ORDER BY`.
    pub fn from_rows(mut rows: Vec<T>, get_sort_key: impl Fn(&T) -> SortKey) -> Self {
        let has_more = rows.len() > PAGE_SIZE;
        rows.truncate(PAGE_SIZE);
        let next_cursor = rows
            .last()
            .filter(|_| has_more)
            .map(get_sort_key)
            .map(encode_cursor);
        Self {
            items: rows,
            next_cursor,
        }
    }
}

/// Lets a list that is ordered by date use the same cursor; `date_naive` converts it back.
pub fn to_sort_time(date: NaiveDate) -> DateTime<Utc> {
    date.and_time(NaiveTime::MIN).and_utc()
}

fn encode_cursor((time, id): SortKey) -> String {
    format!("{}.{}", time.timestamp_micros(), id.simple())
}

fn decode_cursor(cursor: &str) -> Option<SortKey> {
    let (time_us, id) = cursor.split_once('.')?;
    Some((
        DateTime::from_timestamp_micros(time_us.parse().ok()?)?,
        id.parse().ok()?,
    ))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_sort_key(index: &i64) -> SortKey {
        (
            DateTime::from_timestamp_micros(*index).unwrap(),
            Uuid::max(),
        )
    }

    #[test]
    fn exactly_full_page_has_no_cursor() {
        let page = Page::from_rows((1..=50).collect(), get_sort_key);

        assert_eq!(page.next_cursor, None);
    }

    #[test]
    fn cursor_names_last_item_of_page() {
        let page = Page::from_rows((1..=51).collect(), get_sort_key);

        assert_eq!(page.items.last(), Some(&50));
        assert_eq!(
            decode_cursor(&page.next_cursor.unwrap()),
            Some(get_sort_key(&50))
        );
    }
}
