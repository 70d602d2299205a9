use chrono::NaiveDate;
use rust_decimal::Decimal;
use sqlx::PgConnection;

use crate::auth::Actor;
use crate::error::ApiResult;
use crate::exports::column;
use crate::exports::export_file::ExportFile;
use crate::exports::labels::Label;
use crate::exports::value::Amount;

type Column = column::Column<ClientRecord>;

struct ClientRecord {
    name: String,
    code: Option<String>,
    contact: Option<String>,
    address_line: Option<String>,
    lat: Option<f64>,
    lng: Option<f64>,
    opening_balance: Option<Decimal>,
    opening_balance_date: Option<NaiveDate>,
    archived: bool,
}

pub async fn write_clients(
    connection: &mut PgConnection,
    actor: &Actor,
    file: &ExportFile,
) -> ApiResult<()> {
    actor.require_manager_or_admin()?;
    let clients = sqlx::query_as!(
        ClientRecord,
        "SELECT name, code, contact, address_line, lat, lng, opening_balance, opening_balance_date,
                archived
         FROM clients WHERE company_id = $1 ORDER BY name, id",
        actor.company_id,
    )
    .fetch(connection);
    file.write_sheet(Label("Clients", "Clientes"), list_columns(), clients)
        .await
}

/// The import recognizes these headers in both languages.
fn list_columns() -> Vec<Column> {
    vec![
        Column::new_wide(Label("Name", "Nombre"), |client| client.name.clone()),
        Column::new(Label("Code", "Código"), |client| client.code.clone()),
        Column::new_wide(Label("Contact", "Contacto"), |client| {
            client.contact.clone()
        }),
        Column::new_wide(Label("Address", "Dirección"), |client| {
            client.address_line.clone()
        }),
        Column::new(Label("Latitude", "Latitud"), |client| client.lat),
        Column::new(Label("Longitude", "Longitud"), |client| client.lng),
        Column::new(Label("Opening balance", "Saldo inicial"), |client| {
            client.opening_balance.map(Amount)
        }),
        Column::new(
            Label("Opening balance date", "Fecha del saldo inicial"),
            |client| client.opening_balance_date,
        ),
        Column::new(Label("Archived", "Archivado"), |client| client.archived),
    ]
}
