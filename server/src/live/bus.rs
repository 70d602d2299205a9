use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::{broadcast, mpsc};
use uuid::Uuid;

use super::event::{Audience, CompanyEvent, Event};

const OUTGOING_CAPACITY: usize = 20_000;

/// Separate topics keep a user's event from waking every socket of their company.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub enum Topic {
    /// Events for all users of this company.
    Company(Uuid),
    /// Events about any one user of this company, which its managers and admins filter.
    Supervisors(Uuid),
    /// Events about this employee.
    Employee(Uuid),
}

/// This instance's queue of outgoing events and its channels of incoming ones.
pub struct EventBus {
    outgoing_sender: mpsc::Sender<CompanyEvent>,
    outgoing_receiver: tokio::sync::Mutex<mpsc::Receiver<CompanyEvent>>,
    channels: Mutex<HashMap<Topic, broadcast::Sender<Event>>>,
}

impl Topic {
    fn get_capacity(self) -> usize {
        match self {
            Self::Company(_) => 64,
            Self::Supervisors(_) => 1024,
            Self::Employee(_) => 8,
        }
    }
}

impl Default for EventBus {
    fn default() -> Self {
        let (outgoing_sender, outgoing_receiver) = mpsc::channel(OUTGOING_CAPACITY);
        Self {
            outgoing_sender,
            outgoing_receiver: outgoing_receiver.into(),
            channels: Mutex::default(),
        }
    }
}

impl EventBus {
    /// Queues `event` for the sockets of all instances. Call it after the change has committed.
    pub fn publish(&self, company_id: Uuid, event: Event) {
        if self
            .outgoing_sender
            .try_send(CompanyEvent { company_id, event })
            .is_err()
        {
            tracing::warn!(
                capacity = OUTGOING_CAPACITY,
                "event queue is full; event dropped"
            );
        }
    }

    pub fn subscribe(&self, topic: Topic) -> broadcast::Receiver<Event> {
        self.lock_channels()
            .entry(topic)
            .or_insert_with(|| broadcast::Sender::new(topic.get_capacity()))
            .subscribe()
    }

    /// Waits for a published event, then returns all that are queued.
    pub(super) async fn take_outgoing(&self) -> Vec<CompanyEvent> {
        let mut events = Vec::new();
        let mut receiver = self.outgoing_receiver.lock().await;
        receiver.recv_many(&mut events, OUTGOING_CAPACITY).await;
        events
    }

    pub(super) fn deliver(&self, CompanyEvent { company_id, event }: CompanyEvent) {
        match event {
            Event::Changes {
                audience: Audience::Company,
                ..
            }
            | Event::VisibilityChanged => self.send(Topic::Company(company_id), event),
            Event::Changes {
                audience: Audience::Owner(user_id),
                ..
            }
            | Event::SessionsRevoked { user_id } => {
                self.send(Topic::Employee(user_id), event);
                self.send(Topic::Supervisors(company_id), event);
            }
            Event::Position(_) => self.send(Topic::Supervisors(company_id), event),
        }
    }

    pub(super) fn deliver_to_all_companies(&self, event: Event) {
        let topics: Vec<_> = self.lock_channels().keys().copied().collect();
        for topic in topics {
            if matches!(topic, Topic::Company(_)) {
                self.send(topic, event);
            }
        }
    }

    /// Also removes the channel if its last subscriber has left.
    fn send(&self, topic: Topic, event: Event) {
        let mut channels = self.lock_channels();
        if channels
            .get(&topic)
            .is_some_and(|channel| channel.send(event).is_err())
        {
            channels.remove(&topic);
        }
    }

    fn lock_channels(&self) -> MutexGuard<'_, HashMap<Topic, broadcast::Sender<Event>>> {
        self.channels.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
