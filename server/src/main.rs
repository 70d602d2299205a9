use std::sync::Arc;

use fieldstride_server::clock::SystemClock;
use fieldstride_server::config::Config;
use fieldstride_server::mail::SmtpMailer;
use fieldstride_server::state::AppState;
use fieldstride_server::{database, logging, router, server};

// Decoding rows and JSON makes many small allocations, for which the system allocator is slower.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let config: Config = clap::Parser::parse();
    logging::init_json_logs();

    let listener = server::bind_listener(&config)?;
    let mailer = SmtpMailer::new(&config.smtp_url, &config.mail_from)?;
    let pool = database::connect_and_migrate(&config.database_url).await?;
    let state = AppState::new(config, pool, Arc::new(SystemClock), Arc::new(mailer));

    server::shut_down_on_signal(&state)?;
    server::serve(&state, router::create_router(&state), listener).await
}
