//! Carries events between instances over LISTEN/NOTIFY.
//!
//! A transaction that has called NOTIFY holds a cluster-wide lock until its commit is flushed,
//! which would serialize all writes. Events are therefore sent afterwards, in batches, by a
//! statement that writes nothing. A crash in between loses only a prompt to pull, never data.

use std::time::Duration;

use sqlx::postgres::{PgListener, PgNotification, PgPoolOptions};
use sqlx::{Executor, PgPool};
use tokio::time::{sleep, timeout};

use super::{Event, EventBus};
use crate::state::AppState;

const CHANNEL: &str = "fieldstride_events";
const BATCH_INTERVAL: Duration = Duration::from_millis(25);
const SILENCE_TIMEOUT: Duration = Duration::from_secs(30);
const RETRY_DELAY: Duration = Duration::from_secs(1);

/// Returns once this instance is listening.
pub async fn start_relay(state: &AppState) -> sqlx::Result<()> {
    let listener = connect_listener(&state.pool).await?;
    state.spawn_until_shutdown(receive_events(state.clone(), listener));
    state.spawn_until_shutdown(send_events(state.clone()));
    Ok(())
}

async fn send_events(state: AppState) {
    loop {
        let events = state.events.take_outgoing().await;
        let payloads: Vec<_> = events
            .iter()
            .map(|event| serde_json::json!(event).to_string())
            .collect();
        retry_until_ok("NOTIFY", || {
            sqlx::query!(
                "SELECT pg_notify($1, unnest($2::text[]))",
                CHANNEL,
                &payloads
            )
            .execute(&state.pool)
        })
        .await;
        sleep(BATCH_INTERVAL).await;
    }
}

async fn receive_events(state: AppState, mut listener: PgListener) {
    loop {
        deliver_until_disconnected(&state.events, listener).await;
        tracing::warn!("LISTEN connection lost; reconnecting");
        listener = retry_until_ok("LISTEN", || connect_listener(&state.pool)).await;
        // Any event may have been missed. This one makes every socket recheck and prompt a pull.
        state
            .events
            .deliver_to_all_companies(Event::VisibilityChanged);
    }
}

async fn deliver_until_disconnected(bus: &EventBus, mut listener: PgListener) {
    while let Some(notification) = receive_notification(&mut listener).await {
        match serde_json::from_str(notification.payload()) {
            Ok(event) => bus.deliver(event),
            Err(_) => tracing::warn!("notification payload is not an event"),
        }
    }
}

/// Returns `None` when the connection is lost. A network failure can leave it open but silent, so
/// silence is followed by a probe.
async fn receive_notification(listener: &mut PgListener) -> Option<PgNotification> {
    loop {
        if let Ok(result) = timeout(SILENCE_TIMEOUT, listener.try_recv()).await {
            return result.ok().flatten();
        }
        let probe = timeout(SILENCE_TIMEOUT, listener.execute("SELECT")).await;
        if !matches!(probe, Ok(Ok(_))) {
            return None;
        }
    }
}

/// The listener never returns its connection, so it gets a pool of its own.
async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let listener_pool = PgPoolOptions::new()
        .max_connections(1)
        .connect_lazy_with(pool.connect_options().as_ref().clone());
    let mut listener = PgListener::connect_with(&listener_pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

async fn retry_until_ok<T, F>(operation: &str, attempt: impl Fn() -> F) -> T
where
    F: Future<Output = sqlx::Result<T>>,
{
    loop {
        match attempt().await {
            Ok(value) => return value,
            Err(error) => tracing::warn!(operation, %error, "event relay failed; retrying"),
        }
        sleep(RETRY_DELAY).await;
    }
}
