use std::fs::File;
use std::io::Seek;

use anyhow::Context;
use axum::body::Body;
use axum::extract::State;
use axum::http::header;
use axum::response::{IntoResponse, Response};
use serde::Deserialize;
use tokio::runtime::Handle;
use tokio::sync::Semaphore;
use tokio_util::io::ReaderStream;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::datasets::{
    write_attendance, write_clients, write_distance, write_orders, write_payments, write_visits,
};
use super::export_file::ExportFile;
use super::options::{ExportFormat, ExportOptions};
use super::writer::ExportLocale;
use crate::auth::Actor;
use crate::blocking::run_blocking_with_permit;
use crate::company_calendar::get_work_hours;
use crate::database::begin_aggregation;
use crate::error::ApiResult;
use crate::extract::{Path, Query};
use crate::state::AppState;

pub const XLSX_MEDIA_TYPE: &str =
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
const CHUNK_BYTES: usize = 64 * 1024;

/// Each export in progress occupies two cores and a database connection.
static EXPORT_PERMITS: Semaphore = Semaphore::const_new(2);

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum ExportDataset {
    Attendance,
    Visits,
    Orders,
    Payments,
    Distance,
    Clients,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(export_dataset))
}

/// Returns the records that the caller may see as a spreadsheet.
///
/// Only managers and admins export clients.
#[utoipa::path(
    get,
    path = "/exports/{dataset}",
    tag = "exports",
    params(("dataset" = inline(ExportDataset), Path), ExportOptions),
    responses((status = OK, content(
        ("application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"),
        ("text/csv"),
    ))),
)]
async fn export_dataset(
    State(state): State<AppState>,
    actor: Actor,
    Path(dataset): Path<ExportDataset>,
    Query(options): Query<ExportOptions>,
) -> ApiResult<Response> {
    run_blocking_with_permit(&EXPORT_PERMITS, move || {
        let file = tempfile::tempfile().context("cannot create the export file")?;
        let output = file
            .try_clone()
            .context("cannot clone the export file's handle")?;
        // `ExportFile` blocks between rows, so the queries are awaited on this thread too.
        Handle::current().block_on(write_file(&state, &actor, dataset, options, output))?;
        Ok(
            create_response(file, dataset, options.format)
                .context("cannot read the export file")?,
        )
    })
    .await
}

async fn write_file(
    state: &AppState,
    actor: &Actor,
    dataset: ExportDataset,
    options: ExportOptions,
    output: File,
) -> ApiResult<()> {
    let now = state.clock.now();
    let connection = &mut *begin_aggregation(&state.pool).await?;
    let locale = ExportLocale {
        language: options.language,
        hours: get_work_hours(connection, actor.company_id, now).await?,
    };
    let file = ExportFile::new(output, options.format, locale);

    // The client list has no date range, so an invalid range fails only the other datasets.
    let scope = options.resolve(connection, actor).await;
    let write_dataset = async {
        match dataset {
            ExportDataset::Attendance => write_attendance(connection, &scope?, now, &file).await,
            ExportDataset::Visits => write_visits(connection, &scope?, &file).await,
            ExportDataset::Orders => write_orders(connection, &scope?, &file).await,
            ExportDataset::Payments => write_payments(connection, &scope?, &file).await,
            ExportDataset::Distance => write_distance(connection, &scope?, &file).await,
            ExportDataset::Clients => write_clients(connection, actor, &file).await,
        }
    };
    let result = write_dataset.await;
    // A writer's error also fails the dataset, so it takes precedence.
    file.finish_file().await.and(result)
}

fn create_response(
    mut file: File,
    dataset: ExportDataset,
    format: ExportFormat,
) -> std::io::Result<Response> {
    let (extension, media_type) = match format {
        ExportFormat::Xlsx => ("xlsx", XLSX_MEDIA_TYPE),
        ExportFormat::Csv => ("csv", "text/csv; charset=utf-8"),
    };
    let file_name = format!("{dataset:?}.{extension}").to_lowercase();
    let headers = [
        (header::CONTENT_TYPE, media_type.to_owned()),
        (header::CONTENT_LENGTH, file.metadata()?.len().to_string()),
        (
            header::CONTENT_DISPOSITION,
            format!("attachment; filename=\"{file_name}\""),
        ),
    ];
    file.rewind()?;
    let chunks = ReaderStream::with_capacity(tokio::fs::File::from_std(file), CHUNK_BYTES);
    Ok((headers, Body::from_stream(chunks)).into_response())
}
