//! Decides which column holds each field.

use std::collections::BTreeMap;

use itertools::{Itertools, iproduct};

use super::table::Column;
use super::values::create_match_key;
use super::vocabulary::Vocabulary;
use crate::error::{ApiError, ApiResult};

pub type Mapping = BTreeMap<&'static str, Column>;

/// Assigns the best-ranked pairs first, and uses each field and each column once.
pub fn suggest_mapping(columns: &[Column], vocabulary: &Vocabulary) -> Mapping {
    let ranked_pairs = iproduct!(vocabulary.fields, columns)
        .filter_map(|(field, column)| {
            Some((vocabulary.rank_header(field, &column.name)?, field, column))
        })
        .sorted_by_key(|(rank, _, _)| *rank);

    let mut mapping = Mapping::new();
    for (_, field, column) in ranked_pairs {
        if mapping
            .values()
            .all(|used_column| used_column.index != column.index)
        {
            mapping.entry(field.name).or_insert_with(|| column.clone());
        }
    }
    mapping
}

/// A field whose column name is null or empty stays unmapped.
pub fn resolve_mapping(
    columns: &[Column],
    vocabulary: &Vocabulary,
    column_names_by_field: &BTreeMap<String, Option<String>>,
) -> ApiResult<Mapping> {
    let mut mapping = Mapping::new();
    for (field_name, column_name) in column_names_by_field {
        let field_name = find_field_name(vocabulary, field_name)?;
        if let Some(column_name) = column_name.as_deref().filter(|name| !name.is_empty()) {
            mapping.insert(field_name, find_column(columns, column_name)?.clone());
        }
    }
    Ok(mapping)
}

fn find_field_name(vocabulary: &Vocabulary, name: &str) -> ApiResult<&'static str> {
    let mut field_names = vocabulary.fields.iter().map(|field| field.name);
    field_names
        .clone()
        .find(|field_name| *field_name == name)
        .ok_or_else(|| {
            let message = format!(
                "mapping keys must be among {}, got {name:?}",
                field_names.join(", ")
            );
            ApiError::invalid("mapping", message)
        })
}

fn find_column<'a>(columns: &'a [Column], name: &str) -> ApiResult<&'a Column> {
    let key = create_match_key(name);
    let column = columns
        .iter()
        .find(|column| create_match_key(&column.name) == key);
    column.ok_or_else(|| {
        ApiError::invalid(
            "mapping",
            format!("mapping names the column {name:?}, which the file lacks"),
        )
    })
}
