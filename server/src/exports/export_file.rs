use std::fs::File;
use std::sync::mpsc::{SyncSender, sync_channel};

use anyhow::{Context, anyhow};
use futures_util::{Stream, TryStreamExt};
use tokio::task::{JoinHandle, spawn_blocking};

use super::column::Column;
use super::csv_writer::CsvWriter;
use super::labels::Label;
use super::options::ExportFormat;
use super::writer::{ExportLocale, FileChunk, write_chunks};
use super::xlsx_writer::XlsxWriter;
use crate::error::ApiResult;

const VALUES_PER_CHUNK: usize = 4096;
const MAX_QUEUED_CHUNKS: usize = 8;

/// A file that a thread of its own encodes, while the caller reads the next rows from PostgreSQL.
pub struct ExportFile {
    format: ExportFormat,
    chunks: SyncSender<FileChunk>,
    writer_task: JoinHandle<ApiResult<()>>,
}

impl ExportFile {
    pub fn new(file: File, format: ExportFormat, locale: ExportLocale) -> Self {
        let (chunks, receiver) = sync_channel(MAX_QUEUED_CHUNKS);
        let writer_task = spawn_blocking(move || match format {
            ExportFormat::Xlsx => write_chunks(XlsxWriter::new(file, locale)?, receiver),
            ExportFormat::Csv => write_chunks(CsvWriter::new(file, locale)?, receiver),
        });
        Self {
            format,
            chunks,
            writer_task,
        }
    }

    pub fn supports_multiple_sheets(&self) -> bool {
        matches!(self.format, ExportFormat::Xlsx)
    }

    /// Blocks while the writer is behind.
    pub async fn write_sheet<Record>(
        &self,
        name: Label,
        columns: Vec<Column<Record>>,
        mut records: impl Stream<Item = sqlx::Result<Record>> + Unpin,
    ) -> ApiResult<()> {
        let (headers, layouts, getters): (Vec<_>, Vec<_>, Vec<_>) = columns
            .into_iter()
            .map(|column| (column.header, column.layout, column.get_value))
            .collect();
        self.send_chunk(FileChunk::SheetStart { name, layouts })?;

        let column_count = headers.len();
        let mut values = headers;
        while let Some(record) = records.try_next().await? {
            if values.len() + column_count > VALUES_PER_CHUNK {
                self.send_chunk(FileChunk::Rows {
                    values,
                    column_count,
                })?;
                values = Vec::with_capacity(VALUES_PER_CHUNK);
            }
            values.extend(getters.iter().map(|get_value| get_value(&record)));
        }
        Ok(self.send_chunk(FileChunk::Rows {
            values,
            column_count,
        })?)
    }

    pub async fn finish_file(self) -> ApiResult<()> {
        drop(self.chunks);
        self.writer_task.await.context("the writer task failed")?
    }

    fn send_chunk(&self, chunk: FileChunk) -> anyhow::Result<()> {
        let result = self.chunks.send(chunk);
        result.map_err(|_| anyhow!("the writer task has stopped"))
    }
}
