use chrono::NaiveDate;
use itertools::Itertools;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::figures::FigureTable;
use super::summary_rows::{CollectionsRow, SalesRow, SummaryRows};
use super::totals::PeriodTotals;
use crate::orders::OrderType;
use crate::payments::PaymentMethod;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportSummary {
    #[serde(flatten)]
    figures: FigureTable,
    /// Null unless the request names a previous period.
    previous_totals: Option<PeriodTotals>,
    /// One for each date of the range, in order.
    days: Vec<ReportDay>,
    /// Has all four types.
    sales_by_type: Vec<TypeSales>,
    /// Has all four methods.
    collections_by_method: Vec<MethodCollections>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReportDay {
    date: NaiveDate,
    net_sales: Decimal,
    visit_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TypeSales {
    #[serde(rename = "type")]
    order_type: OrderType,
    order_count: i64,
    /// The orders' value: never negative, for breakage too.
    total: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MethodCollections {
    method: PaymentMethod,
    payment_count: i64,
    total: Decimal,
}

impl ReportSummary {
    pub fn new(rows: &SummaryRows, previous_totals: Option<PeriodTotals>) -> Self {
        Self {
            figures: FigureTable::from_rows(rows),
            previous_totals,
            days: sum_by_date(rows),
            sales_by_type: sum_by_type(&rows.sales),
            collections_by_method: sum_by_method(&rows.collections),
        }
    }
}

fn sum_by_date(rows: &SummaryRows) -> Vec<ReportDay> {
    let sales = rows.sales.iter().map(|row| (row.date, row.net_sales));
    let visits = rows.work_days.iter().map(|row| (row.date, row.visit_count));
    let net_sales = sales.into_grouping_map().sum();
    let visit_counts = visits.into_grouping_map().sum();

    let dates = rows.attendance.calendar.dates.iter().map(|day| day.date);
    let days = dates.map(|date| ReportDay {
        date,
        net_sales: net_sales.get(&date).copied().unwrap_or_default(),
        visit_count: visit_counts.get(&date).copied().unwrap_or_default(),
    });
    days.collect()
}

fn sum_by_type(rows: &[SalesRow]) -> Vec<TypeSales> {
    use OrderType::{Adhoc, Allocation, Breakage, Closing};
    let sum_type = |order_type| {
        let type_rows = rows.iter().filter(move |row| row.order_type == order_type);
        TypeSales {
            order_type,
            order_count: type_rows.clone().map(|row| row.order_count).sum(),
            total: type_rows.map(|row| row.total).sum(),
        }
    };
    [Adhoc, Allocation, Breakage, Closing].map(sum_type).into()
}

fn sum_by_method(rows: &[CollectionsRow]) -> Vec<MethodCollections> {
    use PaymentMethod::{Cash, Cheque, Other, Transfer};
    let sum_method = |method| {
        let method_rows = rows.iter().filter(move |row| row.method == method);
        MethodCollections {
            method,
            payment_count: method_rows.clone().map(|row| row.payment_count).sum(),
            total: method_rows.map(|row| row.total).sum(),
        }
    };
    [Cash, Cheque, Transfer, Other].map(sum_method).into()
}
