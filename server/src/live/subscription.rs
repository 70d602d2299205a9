use std::collections::HashSet;

use tokio::sync::broadcast::Receiver;
use uuid::Uuid;

use super::{Audience, Event, ServerMessage, Topic};
use crate::auth::{Actor, authenticate};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::users::Role;
use crate::visibility::list_visible_user_ids;

/// Selects the events that one session may see.
pub struct Subscription {
    state: AppState,
    token: String,
    actor: Actor,
    visible_user_ids: HashSet<Uuid>,
    company_events: Receiver<Event>,
    user_events: Receiver<Event>,
}

impl Subscription {
    pub async fn open(state: &AppState, token: String) -> ApiResult<Self> {
        let actor = authenticate_actor(state, &token).await?;
        let mut subscription = Self {
            state: state.clone(),
            token,
            actor,
            visible_user_ids: HashSet::new(),
            company_events: state.events.subscribe(Topic::Company(actor.company_id)),
            user_events: state.events.subscribe(get_user_topic(&actor)),
        };
        // Runs after subscribing, so that no revocation falls between the check and the events.
        subscription.refresh_access().await?;
        Ok(subscription)
    }

    /// Fails if the session is no longer valid.
    pub async fn refresh_access(&mut self) -> ApiResult<()> {
        let actor = authenticate_actor(&self.state, &self.token).await?;
        if actor.role != self.actor.role {
            self.user_events = self.state.events.subscribe(get_user_topic(&actor));
        }
        let mut connection = self.state.pool.acquire().await?;
        self.visible_user_ids =
            HashSet::from_iter(list_visible_user_ids(&mut connection, &actor).await?);
        self.actor = actor;
        Ok(())
    }

    /// Is cancel-safe. Events lost to a full channel are replaced by the one that covers them all.
    pub async fn receive_event(&mut self) -> Event {
        let result = tokio::select! {
            // A visibility change takes effect before the queued events about single users.
            biased;
            result = self.company_events.recv() => result,
            result = self.user_events.recv() => result,
        };
        result.unwrap_or(Event::VisibilityChanged)
    }

    /// Returns the message that `event` causes on this session's socket, if any.
    pub async fn handle_event(&mut self, event: Event) -> ApiResult<Option<ServerMessage>> {
        let is_visible = |user_id| self.visible_user_ids.contains(&user_id);
        Ok(match event {
            Event::Changes {
                audience,
                excluded_session_id,
            } => {
                let is_in_audience = match audience {
                    Audience::Company => true,
                    Audience::Owner(user_id) => is_visible(user_id),
                };
                let is_excluded = excluded_session_id == Some(self.actor.session_id);
                (is_in_audience && !is_excluded).then_some(ServerMessage::Changes)
            }
            Event::Position(position) => {
                is_visible(position.user_id).then_some(ServerMessage::Position(position))
            }
            Event::VisibilityChanged => {
                self.refresh_access().await?;
                Some(ServerMessage::Changes)
            }
            Event::SessionsRevoked { user_id } => {
                if user_id == self.actor.user_id {
                    self.refresh_access().await?;
                }
                None
            }
        })
    }
}

async fn authenticate_actor(state: &AppState, token: &str) -> ApiResult<Actor> {
    let session = authenticate(state, token).await?;
    session.actor.ok_or(ApiError::Unauthorized)
}

fn get_user_topic(actor: &Actor) -> Topic {
    match actor.role {
        Role::Employee => Topic::Employee(actor.user_id),
        Role::Manager | Role::Admin => Topic::Supervisors(actor.company_id),
    }
}
