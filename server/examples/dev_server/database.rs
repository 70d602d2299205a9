//! These queries are unchecked, so that `.sqlx/` holds only the application's.

use anyhow::{Context, ensure};
use sqlx::migrate::MigrateDatabase;
use sqlx::postgres::PgConnectOptions;
use sqlx::{Connection, Executor, PgConnection, Postgres};
use url::Url;
use uuid::Uuid;

pub fn create_temporary_url(database_url: &str) -> anyhow::Result<String> {
    let mut url = Url::parse(database_url).context("DATABASE_URL is not a valid URL")?;
    url.set_path(&format!("fieldstride_temp_{}", Uuid::new_v4().simple()));
    Ok(url.into())
}

/// Creates the database if it is missing, or recreates it if `should_reset` is true.
pub async fn prepare_database(database_url: &str, should_reset: bool) -> anyhow::Result<()> {
    let options: PgConnectOptions = database_url.parse().context("DATABASE_URL is not valid")?;
    let exists = Postgres::database_exists(database_url)
        .await
        .with_context(|| {
            let (host, port) = (options.get_host(), options.get_port());
            format!("cannot connect to PostgreSQL at {host}:{port} (start it, or set DATABASE_URL)")
        })?;

    if exists && !should_reset {
        return Ok(());
    }
    if exists {
        require_disposable(database_url).await?;
        drop_database(database_url).await?;
    }
    Postgres::create_database(database_url)
        .await
        .context("cannot create the DATABASE_URL database")
}

pub async fn drop_database(database_url: &str) -> anyhow::Result<()> {
    Postgres::force_drop_database(database_url)
        .await
        .context("cannot drop the database")
}

pub async fn has_company(connection: &mut PgConnection) -> sqlx::Result<bool> {
    sqlx::query_scalar("SELECT EXISTS (SELECT FROM companies)")
        .fetch_one(connection)
        .await
}

pub async fn mark_as_seeded(connection: &mut PgConnection) -> sqlx::Result<()> {
    connection
        .execute("CREATE TABLE IF NOT EXISTS dev_seed_mark ()")
        .await?;
    Ok(())
}

async fn require_disposable(database_url: &str) -> anyhow::Result<()> {
    let mut connection = PgConnection::connect(database_url).await?;
    ensure!(
        is_disposable(&mut connection).await?,
        "--reset refused: the DATABASE_URL database holds data that the seed did not create"
    );
    Ok(connection.close().await?)
}

/// Is true for a seeded database, an unused Fieldstride database and one without tables.
async fn is_disposable(connection: &mut PgConnection) -> sqlx::Result<bool> {
    let table_names: Vec<String> =
        sqlx::query_scalar("SELECT relname::text FROM pg_stat_user_tables")
            .fetch_all(&mut *connection)
            .await?;
    let has_table = |name| table_names.iter().any(|table_name| table_name == name);

    Ok(table_names.is_empty()
        || has_table("dev_seed_mark")
        || (has_table("location_points") && !has_company(connection).await?))
}
