use std::io::Cursor;

use axum_test::multipart::{MultipartForm, Part};
use axum_test::{TestRequest, TestResponse};
use calamine::{Data, Reader, Xlsx};
use rust_xlsxwriter::{Workbook, Worksheet};
use serde_json::{Value, json};

use super::{TestApp, TestUser, format_text};

pub const MARCH_RANGE: &str = "from=2027-03-01&to=2027-03-31";

/// `rows` is an array of arrays, whose numbers become number cells.
pub fn create_worksheet(rows: Value) -> Worksheet {
    let mut sheet = Worksheet::new();
    for (row, values) in (0..).zip(rows.as_array().unwrap()) {
        for (column, value) in (0..).zip(values.as_array().unwrap()) {
            match value.as_f64() {
                Some(number) => sheet.write(row, column, number).unwrap(),
                None => sheet.write(row, column, value.as_str()).unwrap(),
            };
        }
    }
    sheet
}

pub fn create_xlsx(sheets: impl IntoIterator<Item = Worksheet>) -> Vec<u8> {
    let mut workbook = Workbook::new();
    for sheet in sheets {
        workbook.push_worksheet(sheet);
    }
    workbook.save_to_buffer().unwrap()
}

/// Returns the cells of a sheet, starting with its header row.
pub fn read_xlsx_rows(response: &TestResponse, sheet_index: usize) -> Vec<Vec<Data>> {
    let mut workbook = Xlsx::new(Cursor::new(response.assert_status_ok().as_bytes())).unwrap();
    let range = workbook.worksheet_range_at(sheet_index).unwrap().unwrap();
    range.rows().map(<[Data]>::to_vec).collect()
}

impl TestApp {
    /// `parts` holds the other multipart parts, such as `{"dryRun": true}`.
    pub fn post_import(
        &self,
        user: &TestUser,
        entity: &str,
        file: impl Into<Vec<u8>>,
        parts: Value,
    ) -> TestRequest {
        let mut form =
            MultipartForm::new().add_part("file", Part::bytes(file.into()).file_name("import"));
        for (name, value) in parts.as_object().unwrap() {
            form = form.add_text(name, format_text(value));
        }
        self.post(user, &format!("/imports/{entity}"))
            .multipart(form)
    }

    /// Asserts status 200 and returns the report.
    pub async fn import_file(
        &self,
        user: &TestUser,
        entity: &str,
        file: impl Into<Vec<u8>>,
    ) -> Value {
        self.post_import(user, entity, file, json!({}))
            .await
            .assert_status_ok()
            .json()
    }

    /// Returns each row as an object from header to text. `query` is `from=…&to=…`.
    pub async fn export_csv(&self, user: &TestUser, dataset: &str, query: &str) -> Vec<Value> {
        let response = self
            .get(user, &format!("/exports/{dataset}?format=csv&{query}"))
            .await;
        let mut reader = csv::Reader::from_reader(&response.assert_status_ok().as_bytes()[..]);
        let headers = reader.headers().unwrap().clone();
        reader
            .records()
            .map(|record| headers.iter().zip(&record.unwrap()).collect())
            .collect()
    }
}
