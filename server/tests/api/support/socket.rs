use axum_test::{TestWebSocket, WsMessage};
use fieldstride_server::live::{Event, Topic, start_relay};
use fieldstride_server::state::AppState;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestUser, await_with_timeout};

pub struct TestSocket {
    connection: TestWebSocket,
    state: AppState,
}

impl TestApp {
    /// Returns an authenticated socket that receives only the events published from now on.
    pub async fn open_socket(&self, user: &TestUser) -> TestSocket {
        let mut socket = self.connect_socket(json!({"token": user.token})).await;
        assert_eq!(socket.receive_message().await, json!({"type": "ready"}));
        socket
    }

    pub async fn connect_socket(&self, first_message: Value) -> TestSocket {
        self.start_relay().await;
        let mut connection = self
            .server
            .get_websocket("/ws")
            .await
            .into_websocket()
            .await;
        connection.send_json(&first_message).await;
        TestSocket {
            connection,
            state: self.state.clone(),
        }
    }

    /// The relay holds a connection, so only tests with a socket start it.
    pub async fn start_relay(&self) {
        let start = self.relay.get_or_try_init(|| start_relay(&self.state));
        start.await.unwrap();
        flush_events(&self.state).await;
    }
}

impl TestSocket {
    pub async fn send_message(&mut self, message: Value) {
        self.connection.send_json(&message).await;
    }

    pub async fn receive_message(&mut self) -> Value {
        await_with_timeout(self.connection.receive_json()).await
    }

    /// Returns the messages caused by all events that this socket's instance has published so far.
    pub async fn take_messages(&mut self) -> Vec<Value> {
        let mut messages = self.take_messages_with_pong().await;
        messages.pop();
        messages
    }

    /// The pong follows every event that was delivered before its ping.
    pub async fn take_messages_with_pong(&mut self) -> Vec<Value> {
        flush_events(&self.state).await;
        self.send_message(json!({"type": "ping"})).await;
        let mut messages = Vec::new();
        while messages.last() != Some(&json!({"type": "pong"})) {
            messages.push(self.receive_message().await);
        }
        messages
    }

    pub async fn receive_message_or_close_code(&mut self) -> Result<Value, Option<u16>> {
        match await_with_timeout(self.connection.receive_message()).await {
            WsMessage::Close(frame) => Err(frame.map(|frame| frame.code.into())),
            message => Ok(serde_json::from_slice(&message.into_data()).unwrap()),
        }
    }

    /// Skips messages until the server closes the socket, and returns the close code.
    pub async fn receive_close_code(&mut self) -> Option<u16> {
        loop {
            if let Err(close_code) = self.receive_message_or_close_code().await {
                return close_code;
            }
        }
    }
}

/// Events are relayed in order, so a marker for an unused company id arrives after all of them.
async fn flush_events(state: &AppState) {
    let marker_id = Uuid::now_v7();
    let mut receiver = state.events.subscribe(Topic::Company(marker_id));
    state.events.publish(marker_id, Event::VisibilityChanged);
    await_with_timeout(receiver.recv()).await.unwrap();
}
