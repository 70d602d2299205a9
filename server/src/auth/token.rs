use std::fmt;

use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use argon2::{Argon2, Params};
use uuid::Uuid;

/// A bearer token: `<sessionId>.<256-bit secret>`.
pub(super) struct Token {
    pub session_id: Uuid,
    secret: String,
}

impl Token {
    pub fn generate() -> Self {
        let [high, low]: [u128; 2] = rand::random();
        Self {
            session_id: Uuid::new_v4(),
            secret: format!("{high:032x}{low:032x}"),
        }
    }

    pub fn parse(text: &str) -> Option<Self> {
        let (session_id, secret) = text.split_once('.')?;
        Some(Self {
            session_id: session_id.parse().ok()?,
            secret: secret.to_owned(),
        })
    }

    /// Uses Argon2's minimal cost: a random secret needs no stretching, and every request
    /// verifies it.
    pub fn hash_secret(&self) -> anyhow::Result<String> {
        let params = Params::new(
            Params::MIN_M_COST,
            Params::MIN_T_COST,
            Params::MIN_P_COST,
            None,
        )?;
        Ok(Argon2::from(params)
            .hash_password(self.secret.as_bytes())?
            .to_string())
    }

    pub fn matches_hash(&self, secret_hash: &str) -> bool {
        matches_hash(&self.secret, secret_hash)
    }
}

impl fmt::Display for Token {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{}.{}", self.session_id, self.secret)
    }
}

/// Verifies at the cost that `hash` itself states.
pub(super) fn matches_hash(secret: &str, hash: &str) -> bool {
    PasswordHash::new(hash).is_ok_and(|hash| {
        Argon2::default()
            .verify_password(secret.as_bytes(), &hash)
            .is_ok()
    })
}
