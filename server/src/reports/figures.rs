use std::collections::BTreeMap;

use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::summary_rows::SummaryRows;
use crate::attendance::AttendanceTotals;

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportFigures {
    net_sales: Decimal,
    collected_amount: Decimal,
    visit_count: i64,
    visit_with_order_count: i64,
    planned_visit_count: i64,
    /// The planned visits that took place.
    completed_planned_visit_count: i64,
    distance_m: i64,
    attendance: AttendanceTotals,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FigureTable {
    totals: ReportFigures,
    /// Has every user of the report, also those without any record.
    totals_by_user_id: BTreeMap<Uuid, ReportFigures>,
}

impl FigureTable {
    pub fn from_rows(rows: &SummaryRows) -> Self {
        let mut table = Self::default();
        for row in &rows.sales {
            table.update_figures(row.user_id, |figures| figures.net_sales += row.net_sales);
        }
        for row in &rows.collections {
            table.update_figures(row.user_id, |figures| figures.collected_amount += row.total);
        }
        for row in &rows.work_days {
            table.update_figures(row.user_id, |figures| {
                figures.visit_count += row.visit_count;
                figures.visit_with_order_count += row.visit_with_order_count;
                figures.distance_m += row.distance_m;
            });
        }
        for row in &rows.plans {
            table.update_figures(row.user_id, |figures| {
                figures.planned_visit_count += row.planned_count;
                figures.completed_planned_visit_count += row.visited_count;
            });
        }
        for day in rows.attendance.derive_days() {
            table.update_figures(day.user_id, |figures| figures.attendance.add_day(&day));
        }
        table
    }

    /// Applies `update` to the totals and to the user's figures.
    fn update_figures(&mut self, user_id: Uuid, update: impl Fn(&mut ReportFigures)) {
        update(&mut self.totals);
        update(self.totals_by_user_id.entry(user_id).or_default());
    }
}
