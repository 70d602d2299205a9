//! The steps of every import: read the sheet, find its table, map columns to fields, parse the
//! rows, plan the changes against the stored records, and save them.

use sqlx::PgConnection;
use tokio::sync::Semaphore;
use uuid::Uuid;

use super::form::ImportForm;
use super::header_row::score_sheet;
use super::mapped_table::MappedTable;
use super::mapping::{resolve_mapping, suggest_mapping};
use super::plan::{Change, Numbered, Plan, RecordFields, Stored};
use super::report::ImportReport;
use super::row_reader::RowReader;
use super::sheet::read_sheet;
use super::table::Table;
use super::vocabulary::Vocabulary;
use crate::auth::Actor;
use crate::blocking::{run_blocking, run_blocking_with_permit};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::transaction::CompanyTransaction;

/// Bounds memory and CPU: the largest sheet takes 200 MB.
static PARSING_PERMITS: Semaphore = Semaphore::const_new(2);

/// The steps that differ between clients, products and users.
pub trait Importer: Copy + Send + 'static {
    /// The values of one row; an empty cell is `None`.
    type Row: Send;
    type Fields: RecordFields + Send;

    const VOCABULARY: &Vocabulary;

    fn authorize(actor: &Actor) -> ApiResult<()>;

    fn parse_row(reader: &RowReader) -> ApiResult<Self::Row>;

    async fn load_records(
        connection: &mut PgConnection,
        company_id: Uuid,
    ) -> sqlx::Result<Vec<Stored<Self::Fields>>>;

    fn plan_changes(
        self,
        rows: &[Numbered<Self::Row>],
        records: &[Stored<Self::Fields>],
    ) -> Plan<Self::Fields>;

    async fn save_changes(
        self,
        transaction: &mut CompanyTransaction,
        changes: &[Change<Self::Fields>],
    ) -> ApiResult<()>;
}

struct ParsedFile<Row> {
    table: MappedTable,
    rows: Vec<Numbered<Row>>,
    errors: Vec<Numbered<ApiError>>,
}

pub async fn run_import<I: Importer>(
    state: &AppState,
    actor: &Actor,
    importer: I,
    form: ImportForm,
) -> ApiResult<ImportReport> {
    I::authorize(actor)?;
    let is_dry_run = form.dry_run;
    let ParsedFile {
        table,
        rows,
        errors,
    } = run_blocking_with_permit(&PARSING_PERMITS, move || parse_file::<I>(&form)).await?;

    let (mut transaction, actor) = CompanyTransaction::begin_as(state, actor).await?;
    I::authorize(&actor)?;
    let records = I::load_records(transaction.connection(), actor.company_id).await?;
    let mut plan = run_blocking(move || Ok(importer.plan_changes(&rows, &records))).await?;
    plan.errors.extend(errors);

    // A file that only updates records, such as codes with new prices, needs no other column.
    if !plan.has_valid_rows()
        && let Err(error) = table.require_fields(I::VOCABULARY.required_fields)
    {
        if !is_dry_run {
            return Err(error);
        }
        // A dry run succeeds, because its caller needs the column names to complete the mapping.
        plan.errors = vec![Numbered::new(table.source.header.number, error)];
    }

    if !is_dry_run && !plan.changes.is_empty() {
        importer
            .save_changes(&mut transaction, &plan.changes)
            .await?;
        transaction.commit().await?;
    }
    Ok(ImportReport::new(&table, &plan))
}

fn parse_file<I: Importer>(form: &ImportForm) -> ApiResult<ParsedFile<I::Row>> {
    let sheet = read_sheet(form, |rows| score_sheet(rows, I::VOCABULARY))?;
    let table = Table::from_sheet(sheet, I::VOCABULARY)?;
    let mapping = match &form.mapping {
        Some(column_names) => resolve_mapping(&table.columns, I::VOCABULARY, column_names)?,
        None => suggest_mapping(&table.columns, I::VOCABULARY),
    };
    let table = MappedTable::new(table, mapping, form.decimal_mark);

    let (mut rows, mut errors) = (Vec::new(), Vec::new());
    for row in &table.source.rows {
        match RowReader::new(&table, row).and_then(|reader| I::parse_row(&reader)) {
            Ok(values) => rows.push(Numbered::new(row.number, values)),
            Err(error) => errors.push(Numbered::new(row.number, error)),
        }
    }
    Ok(ParsedFile {
        table,
        rows,
        errors,
    })
}
