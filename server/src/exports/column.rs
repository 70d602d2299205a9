use super::labels::Label;
use super::value::{CellFormat, CellValue, Value};

pub struct Column<Record> {
    pub header: Value,
    pub layout: ColumnLayout,
    pub get_value: Box<dyn Fn(&Record) -> Value>,
}

pub struct ColumnLayout {
    /// In characters.
    pub width: u16,
    pub format: CellFormat,
}

impl<Record> Column<Record> {
    pub fn new<T: CellValue>(
        header: impl Into<Value>,
        get_value: impl Fn(&Record) -> T + 'static,
    ) -> Self {
        Self {
            header: header.into(),
            layout: ColumnLayout {
                width: 17,
                format: T::FORMAT,
            },
            get_value: Box::new(move |record| get_value(record).into()),
        }
    }

    /// Creates a column for names, addresses or notes.
    pub fn new_wide<T: CellValue>(
        header: Label,
        get_value: impl Fn(&Record) -> T + 'static,
    ) -> Self {
        let mut column = Self::new(header, get_value);
        column.layout.width = 32;
        column
    }
}
