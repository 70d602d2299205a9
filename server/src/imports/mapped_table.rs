//! A table with a column for each mapped field, and the notation of that column's values.

use std::collections::BTreeMap;
use std::sync::OnceLock;

use super::mapping::Mapping;
use super::sheet::{Cell, Row};
use super::table::{Column, Table};
use super::values::{DateOrder, DecimalMark, Notation, detect_notation};
use crate::error::{ApiError, ApiResult};

pub struct MappedTable {
    pub source: Table,
    columns_by_field: BTreeMap<&'static str, MappedColumn>,
    default_decimal_mark: Option<DecimalMark>,
}

/// Each notation is detected from the whole column when its first value is read.
struct MappedColumn {
    column: Column,
    decimal_mark: OnceLock<Option<DecimalMark>>,
    date_order: OnceLock<Option<DateOrder>>,
}

impl MappedTable {
    pub fn new(source: Table, mapping: Mapping, default_decimal_mark: Option<DecimalMark>) -> Self {
        let map_column = |column| MappedColumn {
            column,
            decimal_mark: OnceLock::new(),
            date_order: OnceLock::new(),
        };
        let columns_by_field = mapping
            .into_iter()
            .map(|(field, column)| (field, map_column(column)))
            .collect();
        Self {
            source,
            columns_by_field,
            default_decimal_mark,
        }
    }

    pub fn require_fields(&self, fields: &[&str]) -> ApiResult<()> {
        match fields
            .iter()
            .find(|field| !self.columns_by_field.contains_key(**field))
        {
            Some(field) => {
                let message = format!("mapping must name a column for {field}");
                Err(ApiError::rejected("unmappedField", message).with_field(*field))
            }
            None => Ok(()),
        }
    }

    pub fn get_column_names_by_field(&self) -> BTreeMap<String, String> {
        let entries = self.columns_by_field.iter();
        entries
            .map(|(field, mapped)| (field.to_string(), mapped.column.name.clone()))
            .collect()
    }

    pub fn find_column_name(&self, field: &str) -> Option<String> {
        Some(self.columns_by_field.get(field)?.column.name.clone())
    }

    pub fn find_cell<'a>(&self, row: &'a Row, field: &str) -> Option<&'a Cell> {
        row.find_cell(self.columns_by_field.get(field)?.column.index)
    }

    pub fn find_decimal_mark(&self, field: &str) -> Option<DecimalMark> {
        let cache = &self.columns_by_field.get(field)?.decimal_mark;
        cache
            .get_or_init(|| self.detect_column_notation(field))
            .or(self.default_decimal_mark)
    }

    pub fn find_date_order(&self, field: &str) -> Option<DateOrder> {
        let cache = &self.columns_by_field.get(field)?.date_order;
        *cache.get_or_init(|| self.detect_column_notation(field))
    }

    /// Skips number cells, which say nothing about how the text cells were typed.
    fn detect_column_notation<N: Notation>(&self, field: &str) -> Option<N> {
        let cells = self
            .source
            .rows
            .iter()
            .filter_map(|row| self.find_cell(row, field));
        detect_notation(
            cells
                .filter(|cell| cell.number.is_none())
                .map(|cell| cell.text.as_str()),
        )
    }
}
