//! Interprets the text of one cell.

mod dates;
mod notation;
mod numbers;
mod text;

pub use dates::DateOrder;
pub use notation::{Notation, detect_notation, parse_value};
pub use numbers::{DecimalMark, is_blank_amount, is_number, is_truncated_number};
pub use text::{create_match_key, create_word_key, is_formula_error, merge_text, normalize_text};
