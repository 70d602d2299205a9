//! The server for `npm run dev` and the end-to-end tests: the real application with a settable
//! clock, a database that is created on demand, and unauthenticated routes under `/dev`.

mod clock;
mod database;
mod routes;

use std::net::TcpListener;
use std::process::ExitCode;
use std::sync::Arc;

use anyhow::ensure;
use clap::Parser;
use fieldstride_server::config::Config;
use fieldstride_server::database::connect_and_migrate;
use fieldstride_server::mail::SmtpMailer;
use fieldstride_server::state::AppState;
use fieldstride_server::{logging, router, server};
use tracing::level_filters::LevelFilter;

use crate::clock::SettableClock;

#[derive(Parser)]
struct Arguments {
    #[command(flatten)]
    config: Config,

    /// Use a new database on the DATABASE_URL server and drop it at shutdown.
    #[arg(long)]
    temporary_database: bool,

    /// Recreate the database, unless it holds data that the seed did not create.
    #[arg(long)]
    reset: bool,
}

#[tokio::main]
async fn main() -> ExitCode {
    tracing_subscriber::fmt()
        .with_env_filter(logging::create_filter(LevelFilter::WARN))
        .with_writer(std::io::stderr)
        .init();

    match run(Arguments::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("{}", describe_error(&error));
            ExitCode::FAILURE
        }
    }
}

async fn run(
    Arguments {
        mut config,
        temporary_database,
        reset,
    }: Arguments,
) -> anyhow::Result<()> {
    ensure!(
        config.listen_address.ip().is_loopback(),
        "LISTEN_ADDRESS must be a loopback address, because the /dev routes are unauthenticated"
    );
    let listener = server::bind_listener(&config)?;
    std::fs::create_dir_all(&config.photo_directory)?;

    if temporary_database {
        config.database_url = database::create_temporary_url(&config.database_url)?;
    }
    let database_url = config.database_url.clone();
    database::prepare_database(&database_url, reset).await?;

    let result = serve(config, listener).await;
    if temporary_database {
        database::drop_database(&database_url).await?;
    }
    result
}

async fn serve(config: Config, listener: TcpListener) -> anyhow::Result<()> {
    let clock = Arc::new(SettableClock::new());
    let mailer = SmtpMailer::new(&config.smtp_url, &config.mail_from)?;
    let pool = connect_and_migrate(&config.database_url).await?;
    let state = AppState::new(config, pool, clock.clone(), Arc::new(mailer));
    let router = router::create_router(&state).nest("/dev", routes::create_router(&state, clock));

    server::shut_down_on_signal(&state)?;
    println!("listening on http://{}", listener.local_addr()?);
    server::serve(&state, router, listener).await
}

/// Returns one line. The full chain would repeat itself, since SQLx errors quote their source.
fn describe_error(error: &anyhow::Error) -> String {
    match error.source() {
        Some(_) => format!("{error}: {}", error.root_cause()),
        None => error.to_string(),
    }
}
