//! `1.250` and `01/02/2027` each have two readings. The other values of the column decide between
//! them; when they do not, the value is an error.

use std::fmt::Display;

use itertools::Itertools;

use crate::error::{ApiError, ApiResult};

/// One of two conventions for writing a kind of value.
pub trait Notation: Copy + PartialEq {
    type Value: PartialEq + Display;

    const ALL: [Self; 2];
    const INVALID_CODE: &str;
    const AMBIGUOUS_CODE: &str;
    /// Describes a form that has one reading.
    const EXPECTED_FORM: &str;

    fn parse(self, text: &str) -> Option<Self::Value>;
}

/// Returns the notation that some of `texts` require, unless others require the opposite one.
pub fn detect_notation<'a, N: Notation>(texts: impl Iterator<Item = &'a str>) -> Option<N> {
    let find_required_notation = |text| {
        let notations = N::ALL.into_iter();
        notations
            .filter(|notation| notation.parse(text).is_some())
            .exactly_one()
            .ok()
    };
    texts
        .filter_map(find_required_notation)
        .all_equal_value()
        .ok()
}

/// `column_notation` applies only when `text` has two readings.
pub fn parse_value<N: Notation>(
    field: &str,
    text: &str,
    column_notation: Option<N>,
) -> ApiResult<N::Value> {
    let reject = |code, problem: &str| {
        let message = format!(
            "{field} \"{text:.80}\" {problem}; write {}",
            N::EXPECTED_FORM
        );
        ApiError::rejected(code, message).with_field(field)
    };
    match N::ALL.map(|notation| notation.parse(text)) {
        [Some(first), Some(second)] if first != second => column_notation
            .and_then(|notation| notation.parse(text))
            .ok_or_else(|| {
                reject(
                    N::AMBIGUOUS_CODE,
                    &format!("is ambiguous: {first} or {second}"),
                )
            }),
        [Some(value), _] | [_, Some(value)] => Ok(value),
        [None, None] => Err(reject(N::INVALID_CODE, "cannot be parsed")),
    }
}
