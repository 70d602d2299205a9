use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde_json::{Value, json};
use sqlx::PgConnection;
use uuid::Uuid;

use super::headers::CLIENT_VOCABULARY;
use crate::auth::Actor;
use crate::clients::{ClientFields, get_next_ordinal};
use crate::error::ApiResult;
use crate::geo::{Coordinate, calculate_distance_m};
use crate::imports::matching::{Identifiable, Identity, plan_matched_changes};
use crate::imports::pipeline::Importer;
use crate::imports::plan::{Change, Numbered, Plan, RecordFields, Stored, collect_column};
use crate::imports::row_reader::{RowReader, require_value};
use crate::imports::values::merge_text;
use crate::imports::vocabulary::Vocabulary;
use crate::live::Audience;
use crate::transaction::CompanyTransaction;

/// A spreadsheet program rounds coordinates when it saves them, which is not a moved pin.
const PIN_ROUNDING_TOLERANCE_M: f64 = 0.1;

#[derive(Clone, Copy)]
pub struct ClientImporter {
    pub opening_balance_date: Option<NaiveDate>,
}

pub struct ClientRow {
    name: Option<String>,
    code: Option<String>,
    contact: Option<String>,
    address_line: Option<String>,
    pin: Option<Coordinate>,
    opening_balance: Option<Decimal>,
    opening_balance_date: Option<NaiveDate>,
}

impl Importer for ClientImporter {
    type Row = ClientRow;
    type Fields = ClientFields;

    const VOCABULARY: &Vocabulary = &CLIENT_VOCABULARY;

    fn authorize(actor: &Actor) -> ApiResult<()> {
        actor.require_manager_or_admin()
    }

    fn parse_row(reader: &RowReader) -> ApiResult<ClientRow> {
        let (name, code) = reader.read_name_and_code()?;
        Ok(ClientRow {
            name,
            code,
            contact: reader.read_text("contact")?,
            address_line: reader.read_text("addressLine")?,
            pin: read_pin(reader)?,
            opening_balance: reader.read_amount("openingBalance")?,
            opening_balance_date: reader.read_date("openingBalanceDate")?,
        })
    }

    async fn load_records(
        connection: &mut PgConnection,
        company_id: Uuid,
    ) -> sqlx::Result<Vec<Stored<ClientFields>>> {
        sqlx::query!(
            "SELECT id, name, code, contact, address_line, lat, lng, opening_balance,
                    opening_balance_date
             FROM clients WHERE company_id = $1 ORDER BY id",
            company_id,
        )
        .map(|client| Stored {
            id: client.id,
            fields: ClientFields {
                name: client.name,
                code: client.code,
                contact: client.contact,
                address_line: client.address_line,
                pin: client
                    .lat
                    .zip(client.lng)
                    .map(|(lat, lng)| Coordinate { lat, lng }),
                opening_balance: client.opening_balance,
                opening_balance_date: client.opening_balance_date,
            },
        })
        .fetch_all(connection)
        .await
    }

    fn plan_changes(
        self,
        rows: &[Numbered<ClientRow>],
        records: &[Stored<ClientFields>],
    ) -> Plan<ClientFields> {
        plan_matched_changes(rows, records, |row, stored| self.merge_row(row, stored))
    }

    async fn save_changes(
        self,
        transaction: &mut CompanyTransaction,
        changes: &[Change<ClientFields>],
    ) -> ApiResult<()> {
        let first_ordinal = get_next_ordinal(transaction).await?;
        sqlx::query!(
            "INSERT INTO clients (id, name, code, contact, address_line, lat, lng, opening_balance,
                                  opening_balance_date, company_id, version, updated_at, ordinal)
             SELECT id, name, code, contact, address_line, lat, lng, balance, balance_date,
                    $10, $11::bigint + position - 1, $12,
                    $13::integer + count(*) FILTER (WHERE is_new) OVER (ORDER BY position) - 1
             FROM unnest($1::uuid[], $2::text[], $3::text[], $4::text[], $5::text[], $6::float8[],
                         $7::float8[], $8::numeric[], $9::date[], $14::bool[]) WITH ORDINALITY
                  AS imported (id, name, code, contact, address_line, lat, lng, balance,
                               balance_date, is_new, position)
             ON CONFLICT (id) DO UPDATE
             SET name = excluded.name, code = excluded.code, contact = excluded.contact,
                 address_line = excluded.address_line, lat = excluded.lat, lng = excluded.lng,
                 opening_balance = excluded.opening_balance,
                 opening_balance_date = excluded.opening_balance_date,
                 version = excluded.version, updated_at = excluded.updated_at",
            &collect_column(changes, |change| change.id),
            collect_column(changes, |change| change.new.name.as_str()) as _,
            collect_column(changes, |change| change.new.code.as_deref()) as _,
            collect_column(changes, |change| change.new.contact.as_deref()) as _,
            collect_column(changes, |change| change.new.address_line.as_deref()) as _,
            collect_column(changes, |change| change.new.pin.map(|pin| pin.lat)) as _,
            collect_column(changes, |change| change.new.pin.map(|pin| pin.lng)) as _,
            collect_column(changes, |change| change.new.opening_balance) as _,
            collect_column(changes, |change| change.new.opening_balance_date) as _,
            transaction.company_id(),
            transaction.allocate_versions(Audience::Company, changes.len()),
            transaction.now(),
            first_ordinal,
            &collect_column(changes, |change| change.old.is_none()),
        )
        .execute(transaction.connection())
        .await?;
        Ok(())
    }
}

impl ClientImporter {
    fn merge_row(self, row: &ClientRow, stored: Option<&ClientFields>) -> ApiResult<ClientFields> {
        let name = merge_text(
            row.name.as_deref(),
            stored.map(|client| client.name.as_str()),
        );
        let stored = stored.cloned().unwrap_or_default();
        let opening_balance = row.opening_balance.or(stored.opening_balance);
        // Redating an unchanged balance would drop the orders and payments since its stored date.
        let default_date = self
            .opening_balance_date
            .filter(|_| opening_balance != stored.opening_balance);

        ClientFields {
            name: require_value("name", name)?,
            code: stored.code.or_else(|| row.code.clone()),
            contact: merge_text(row.contact.as_deref(), stored.contact.as_deref()),
            address_line: merge_text(row.address_line.as_deref(), stored.address_line.as_deref()),
            pin: merge_pin(row.pin, stored.pin),
            opening_balance,
            opening_balance_date: row
                .opening_balance_date
                .or(default_date)
                .or(stored.opening_balance_date),
        }
        .validate()
    }
}

fn read_pin(reader: &RowReader) -> ApiResult<Option<Coordinate>> {
    match (reader.read_degrees("lat")?, reader.read_degrees("lng")?) {
        (None, None) => Ok(None),
        (lat, lng) => Coordinate::validate(
            "lat",
            require_value("lat", lat)?,
            require_value("lng", lng)?,
        )
        .map(Some),
    }
}

fn merge_pin(imported: Option<Coordinate>, stored: Option<Coordinate>) -> Option<Coordinate> {
    match imported.zip(stored) {
        Some((from, to)) if calculate_distance_m(from, to) < PIN_ROUNDING_TOLERANCE_M => stored,
        _ => imported.or(stored),
    }
}

impl Identifiable for ClientRow {
    fn get_identity(&self) -> Identity {
        Identity::new(
            self.code.as_deref(),
            self.name.as_deref(),
            self.address_line.as_deref(),
        )
        .with_pin(self.pin)
    }
}

impl Identifiable for ClientFields {
    fn get_identity(&self) -> Identity {
        Identity::new(
            self.code.as_deref(),
            Some(&self.name),
            self.address_line.as_deref(),
        )
        .with_pin(self.pin)
    }
}

impl RecordFields for ClientFields {
    fn get_name(&self) -> &str {
        &self.name
    }

    fn list_values(&self) -> Vec<(&'static str, Value)> {
        let pin = self.pin.map(|pin| json!({"lat": pin.lat, "lng": pin.lng}));
        vec![
            ("name", json!(self.name)),
            ("code", json!(self.code)),
            ("addressLine", json!(self.address_line)),
            ("contact", json!(self.contact)),
            ("pin", json!(pin)),
            ("openingBalance", json!(self.opening_balance)),
            ("openingBalanceDate", json!(self.opening_balance_date)),
        ]
    }
}
