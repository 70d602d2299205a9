use rust_decimal::Decimal;
use serde_json::{Value, json};
use sqlx::PgConnection;
use uuid::Uuid;

use super::headers::PRODUCT_VOCABULARY;
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::imports::matching::{Identifiable, Identity, plan_matched_changes};
use crate::imports::pipeline::Importer;
use crate::imports::plan::{Change, Numbered, Plan, RecordFields, Stored, collect_column};
use crate::imports::row_reader::{RowReader, require_value};
use crate::imports::values::merge_text;
use crate::imports::vocabulary::Vocabulary;
use crate::live::Audience;
use crate::products::ProductFields;
use crate::transaction::CompanyTransaction;

#[derive(Clone, Copy)]
pub struct ProductImporter;

pub struct ProductRow {
    name: Option<String>,
    code: Option<String>,
    unit: Option<String>,
    price: Option<Decimal>,
}

impl Importer for ProductImporter {
    type Row = ProductRow;
    type Fields = ProductFields;

    const VOCABULARY: &Vocabulary = &PRODUCT_VOCABULARY;

    fn authorize(actor: &Actor) -> ApiResult<()> {
        actor.require_manager_or_admin()
    }

    fn parse_row(reader: &RowReader) -> ApiResult<ProductRow> {
        let (name, code) = reader.read_name_and_code()?;
        Ok(ProductRow {
            name,
            code,
            unit: reader.read_text("unit")?,
            price: reader.read_amount("price")?,
        })
    }

    async fn load_records(
        connection: &mut PgConnection,
        company_id: Uuid,
    ) -> sqlx::Result<Vec<Stored<ProductFields>>> {
        sqlx::query!(
            "SELECT id, name, code, unit, price FROM products WHERE company_id = $1 ORDER BY id",
            company_id,
        )
        .map(|product| Stored {
            id: product.id,
            fields: ProductFields {
                name: product.name,
                code: product.code,
                unit: product.unit,
                price: product.price,
            },
        })
        .fetch_all(connection)
        .await
    }

    fn plan_changes(
        self,
        rows: &[Numbered<ProductRow>],
        records: &[Stored<ProductFields>],
    ) -> Plan<ProductFields> {
        plan_matched_changes(rows, records, merge_row)
    }

    async fn save_changes(
        self,
        transaction: &mut CompanyTransaction,
        changes: &[Change<ProductFields>],
    ) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO products (id, name, code, unit, price, company_id, version, updated_at)
             SELECT id, name, code, unit, price, $6, $7::bigint + ordinal - 1, $8
             FROM unnest($1::uuid[], $2::text[], $3::text[], $4::text[], $5::numeric[])
                  WITH ORDINALITY AS imported (id, name, code, unit, price, ordinal)
             ON CONFLICT (id) DO UPDATE
             SET name = excluded.name, code = excluded.code, unit = excluded.unit,
                 price = excluded.price, version = excluded.version,
                 updated_at = excluded.updated_at",
            &collect_column(changes, |change| change.id),
            collect_column(changes, |change| change.new.name.as_str()) as _,
            collect_column(changes, |change| change.new.code.as_deref()) as _,
            collect_column(changes, |change| change.new.unit.as_deref()) as _,
            &collect_column(changes, |change| change.new.price),
            transaction.company_id(),
            transaction.allocate_versions(Audience::Company, changes.len()),
            transaction.now(),
        )
        .execute(transaction.connection())
        .await?;
        Ok(())
    }
}

fn merge_row(row: &ProductRow, stored: Option<&ProductFields>) -> ApiResult<ProductFields> {
    let name = merge_text(
        row.name.as_deref(),
        stored.map(|product| product.name.as_str()),
    );
    let stored_code = stored.and_then(|product| product.code.as_ref());
    ProductFields {
        name: require_value("name", name)?,
        code: stored_code.or(row.code.as_ref()).cloned(),
        unit: merge_text(
            row.unit.as_deref(),
            stored.and_then(|product| product.unit.as_deref()),
        ),
        price: require_value("price", row.price.or(stored.map(|product| product.price)))?,
    }
    .validate()
}

impl Identifiable for ProductRow {
    fn get_identity(&self) -> Identity {
        Identity::new(
            self.code.as_deref(),
            self.name.as_deref(),
            self.unit.as_deref(),
        )
        .with_price(self.price)
    }
}

impl Identifiable for ProductFields {
    fn get_identity(&self) -> Identity {
        Identity::new(self.code.as_deref(), Some(&self.name), self.unit.as_deref())
            .with_price(Some(self.price))
    }
}

impl RecordFields for ProductFields {
    fn get_name(&self) -> &str {
        &self.name
    }

    fn list_values(&self) -> Vec<(&'static str, Value)> {
        vec![
            ("name", json!(self.name)),
            ("code", json!(self.code)),
            ("unit", json!(self.unit)),
            ("price", json!(self.price)),
        ]
    }
}
