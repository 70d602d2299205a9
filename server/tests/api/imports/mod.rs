mod clients;
mod csv_files;
mod limits;
mod managers;
mod mapping;
mod products;
mod users;
mod xlsx_files;

use crate::support::*;

/// A company whose admin imports one entity.
struct ImportFixture {
    app: TestApp,
    team: Team,
    /// `clients`, `products` or `users`.
    entity: &'static str,
}

impl ImportFixture {
    async fn create(pool: PgPool, entity: &'static str) -> Self {
        let (app, team) = start_app_with_team(pool).await;
        Self { app, team, entity }
    }

    async fn import_file(&self, file: impl Into<Vec<u8>>) -> Value {
        self.app
            .import_file(&self.team.admin, self.entity, file)
            .await
    }

    /// Asserts status 200 and returns the report of a dry run.
    async fn preview_file(&self, file: impl Into<Vec<u8>>) -> Value {
        self.app
            .post_import(&self.team.admin, self.entity, file, json!({"dryRun": true}))
            .await
            .assert_status_ok()
            .json()
    }

    /// Returns the report or the error.
    async fn post_file(&self, file: impl Into<Vec<u8>>, parts: Value) -> Value {
        self.app
            .post_import(&self.team.admin, self.entity, file, parts)
            .await
            .json()
    }

    /// Returns the feed's records, the least recently changed first.
    async fn list_records(&self) -> Vec<Value> {
        self.app
            .list_records(&self.team.admin, self.entity.trim_end_matches('s'))
            .await
    }

    async fn list_values(&self, field: &str) -> Value {
        collect_field(&self.list_records().await, field)
    }
}

/// Returns each error of `report` as `[rowNumber, columnName, code]`.
fn summarize_errors(report: &Value) -> Value {
    let errors = report["errors"].as_array().unwrap().iter();
    errors
        .map(|error| json!([error["rowNumber"], error["columnName"], error["code"]]))
        .collect()
}
