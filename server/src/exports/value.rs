use chrono::{DateTime, NaiveDate, Utc};
use compact_str::CompactString;
use rust_decimal::Decimal;

use super::labels::Label;

/// A typed value of a record, before the export's language and time zone are applied.
pub enum Value {
    Empty,
    /// Short text is stored inline, since freeing it on the writer's thread would be slow.
    Text(CompactString),
    Label(Label),
    Number(Decimal),
    Amount(Amount),
    Degrees(f64),
    Date(NaiveDate),
    Instant(DateTime<Utc>),
}

/// Shown with two decimals, or more if it has them.
pub struct Amount(pub Decimal);

/// How a spreadsheet displays a column.
#[derive(Clone, Copy)]
pub enum CellFormat {
    General,
    Amount,
    Date,
    Instant,
}

/// A type that a column can hold.
pub trait CellValue: Into<Value> {
    const FORMAT: CellFormat;
}

impl<T: CellValue> CellValue for Option<T> {
    const FORMAT: CellFormat = T::FORMAT;
}

impl<T: CellValue> From<Option<T>> for Value {
    fn from(value: Option<T>) -> Self {
        value.map_or(Self::Empty, Into::into)
    }
}

macro_rules! impl_cell_value {
    ($source:ty, $variant:path, $format:path) => {
        impl CellValue for $source {
            const FORMAT: CellFormat = $format;
        }

        impl From<$source> for Value {
            fn from(value: $source) -> Self {
                $variant(value.into())
            }
        }
    };
}

impl_cell_value!(String, Value::Text, CellFormat::General);
impl_cell_value!(Label, Value::Label, CellFormat::General);
impl_cell_value!(bool, Value::Label, CellFormat::General);
impl_cell_value!(i32, Value::Number, CellFormat::General);
impl_cell_value!(u32, Value::Number, CellFormat::General);
impl_cell_value!(Decimal, Value::Number, CellFormat::General);
impl_cell_value!(f64, Value::Degrees, CellFormat::General);
impl_cell_value!(Amount, Value::Amount, CellFormat::Amount);
impl_cell_value!(NaiveDate, Value::Date, CellFormat::Date);
impl_cell_value!(DateTime<Utc>, Value::Instant, CellFormat::Instant);
