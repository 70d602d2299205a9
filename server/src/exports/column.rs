use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;

use super::labels::Label;

/// A typed value of a record, before the export's language and time zone are applied.
pub enum Value {
    Empty,
    Text(String),
    Label(Label),
    Number(Decimal),
    /// Shown with two decimals, or more if it has them.
    Amount(Decimal),
    Degrees(f64),
    Date(NaiveDate),
    Instant(DateTime<Utc>),
}

pub struct Column<Record> {
    pub header: Value,
    /// In characters.
    pub width: u16,
    pub get_value: Box<dyn Fn(&Record) -> Value>,
}

impl<Record> Column<Record> {
    pub fn new<T: Into<Value>>(
        header: impl Into<Value>,
        get_value: impl Fn(&Record) -> T + 'static,
    ) -> Self {
        Self {
            header: header.into(),
            width: 17,
            get_value: Box::new(move |record| get_value(record).into()),
        }
    }

    /// Creates a column for names, addresses or notes.
    pub fn new_wide<T: Into<Value>>(
        header: Label,
        get_value: impl Fn(&Record) -> T + 'static,
    ) -> Self {
        Self {
            width: 32,
            ..Self::new(header, get_value)
        }
    }
}

impl<T: Into<Value>> From<Option<T>> for Value {
    fn from(value: Option<T>) -> Self {
        value.map_or(Self::Empty, Into::into)
    }
}

macro_rules! convert_to_value {
    ($($source:ty => $variant:ident),+) => {$(
        impl From<$source> for Value {
            fn from(value: $source) -> Self {
                Self::$variant(value.into())
            }
        }
    )+};
}

convert_to_value!(
    String => Text,
    Label => Label,
    bool => Label,
    i32 => Number,
    u32 => Number,
    NaiveDate => Date,
    DateTime<Utc> => Instant
);
