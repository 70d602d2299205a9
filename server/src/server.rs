//! The listener, TLS and the process's lifecycle.

use std::io;
use std::net::{SocketAddr, TcpListener};
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, ensure};
use axum::Router;
use axum_server::Handle;
use axum_server::accept::NoDelayAcceptor;
use axum_server::tls_rustls::{RustlsAcceptor, RustlsConfig};
use rustls::server::ServerSessionMemoryCache;
use tokio::signal::unix::{SignalKind, signal};

use crate::config::Config;
use crate::state::AppState;
use crate::{jobs, live, photos};

const FIRST_REQUEST_TIMEOUT: Duration = Duration::from_secs(15);
/// Also ends an idle connection. It exceeds the 2-minute tracking interval, so that a phone does
/// not pay for a TLS handshake with every point.
const HEADER_READ_TIMEOUT: Duration = Duration::from_secs(150);
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);
/// A resumed handshake omits the certificate. rustls stores two sessions per connection and by
/// default keeps 256, which a few hundred phones replace before any of them returns.
const MAX_TLS_SESSION_COUNT: usize = 20_000;

pub fn bind_listener(config: &Config) -> anyhow::Result<TcpListener> {
    let address = config.listen_address;
    require_encryption(config)?;
    TcpListener::bind(address).with_context(|| format!("cannot listen on LISTEN_ADDRESS {address}"))
}

pub fn require_encryption(config: &Config) -> anyhow::Result<()> {
    let address = config.listen_address;
    ensure!(
        address.ip().is_loopback() || config.tls_cert_path.is_some() || config.behind_tls_proxy,
        "LISTEN_ADDRESS {address} is not a loopback address: \
         set TLS_CERT_PATH and TLS_KEY_PATH, or BEHIND_TLS_PROXY=true"
    );
    Ok(())
}

/// Cancels `state.shutdown` on SIGINT or SIGTERM.
pub fn shut_down_on_signal(state: &AppState) -> io::Result<()> {
    for kind in [SignalKind::interrupt(), SignalKind::terminate()] {
        let mut signals = signal(kind)?;
        let shutdown = state.shutdown.clone();
        tokio::spawn(async move {
            signals.recv().await;
            shutdown.cancel();
        });
    }
    Ok(())
}

/// Serves `router` and runs the background work until `state.shutdown` is cancelled, then lets
/// requests and tasks in progress finish.
pub async fn serve(state: &AppState, router: Router, listener: TcpListener) -> anyhow::Result<()> {
    let tls_config = load_tls_config(&state.config).await?;
    photos::prepare_photo_directory(state).await?;
    live::start_relay(state).await?;
    jobs::start_jobs(state);
    tracing::info!(address = %listener.local_addr()?, tls = tls_config.is_some(), "listening");

    let mut server = axum_server::from_tcp(listener)?
        .acceptor(NoDelayAcceptor::new())
        .handle(create_shutdown_handle(state))
        .first_request_timeout(FIRST_REQUEST_TIMEOUT);
    server
        .http_builder()
        .http1()
        .header_read_timeout(HEADER_READ_TIMEOUT);
    server
        .http_builder()
        .http2()
        .keep_alive_interval(HEADER_READ_TIMEOUT);

    let service = router.into_make_service_with_connect_info::<SocketAddr>();
    if let Some(tls_config) = tls_config {
        let server = server.map(|acceptor| RustlsAcceptor::new(tls_config).acceptor(acceptor));
        server.serve(service).await?;
    } else {
        server.serve(service).await?;
    }

    finish_background_work(state).await;
    Ok(())
}

async fn load_tls_config(config: &Config) -> anyhow::Result<Option<RustlsConfig>> {
    let (Some(cert_path), Some(key_path)) = (&config.tls_cert_path, &config.tls_key_path) else {
        return Ok(None);
    };
    let default_config = RustlsConfig::from_pem_file(cert_path, key_path)
        .await
        .context("cannot load TLS_CERT_PATH and TLS_KEY_PATH")?;
    let mut tls_config = Arc::unwrap_or_clone(default_config.get_inner());
    tls_config.session_storage = ServerSessionMemoryCache::new(MAX_TLS_SESSION_COUNT);
    Ok(Some(RustlsConfig::from_config(tls_config.into())))
}

fn create_shutdown_handle(state: &AppState) -> Handle<SocketAddr> {
    let handle = Handle::new();
    let control = handle.control();
    let shutdown = state.shutdown.clone();
    tokio::spawn(async move {
        shutdown.cancelled().await;
        tracing::info!("shutting down");
        control.graceful_shutdown(Some(SHUTDOWN_TIMEOUT));
    });
    handle
}

async fn finish_background_work(state: &AppState) {
    state.tasks.close();
    let completion = async {
        state.tasks.wait().await;
        state.pool.close().await;
    };
    if tokio::time::timeout(SHUTDOWN_TIMEOUT, completion)
        .await
        .is_err()
    {
        tracing::warn!(task_count = state.tasks.len(), "shutdown timed out");
    }
}
