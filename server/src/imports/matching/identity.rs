use rust_decimal::Decimal;

use crate::geo::{Coordinate, calculate_distance_m};
use crate::imports::values::create_match_key;

/// Among clients with one name and address, pins further apart than this are different branches.
const MAX_PIN_CORRECTION_M: f64 = 200.0;
const MICRODEGREES_PER_DEGREE: f64 = 1e6;

/// The values by which a row or a record is recognized.
pub struct Identity {
    pub(super) code: Option<String>,
    pub(super) name: String,
    /// A client's address or a product's unit.
    pub(super) qualifier: Option<String>,
    pub(super) tiebreaker: Option<Tiebreaker>,
    pin: Option<Coordinate>,
}

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub(super) enum Tiebreaker {
    PinMicrodegrees([i64; 2]),
    Price(Decimal),
}

impl Identity {
    pub fn new(code: Option<&str>, name: Option<&str>, qualifier: Option<&str>) -> Self {
        Self {
            code: code.map(str::to_owned),
            name: create_match_key(name.unwrap_or_default()),
            qualifier: qualifier.map(create_match_key),
            tiebreaker: None,
            pin: None,
        }
    }

    pub fn with_pin(self, pin: Option<Coordinate>) -> Self {
        let round_degrees = |degrees: f64| (degrees * MICRODEGREES_PER_DEGREE).round() as i64;
        let tiebreaker =
            pin.map(|pin| Tiebreaker::PinMicrodegrees([pin.lat, pin.lng].map(round_degrees)));
        Self {
            tiebreaker,
            pin,
            ..self
        }
    }

    pub fn with_price(self, price: Option<Decimal>) -> Self {
        Self {
            tiebreaker: price.map(Tiebreaker::Price),
            ..self
        }
    }

    /// Returns every value except the code.
    pub(super) fn get_full_key(&self) -> (&str, Option<&str>, Option<Tiebreaker>) {
        (&self.name, self.qualifier.as_deref(), self.tiebreaker)
    }

    /// Ignores case, and what a spreadsheet program does to a code that it takes for a number:
    /// `01101` becomes `1101`, `1,101` or `1101.0`.
    pub(super) fn get_normalized_code(&self) -> Option<String> {
        let code = create_match_key(self.code.as_ref()?);
        let code = code.strip_suffix(".0").unwrap_or(&code);
        Some(code.trim_start_matches('0').replace([',', '.', ' '], ""))
    }

    pub(super) fn is_distant_from(&self, other: &Self) -> bool {
        let pins = self.pin.zip(other.pin);
        pins.is_some_and(|(from, to)| calculate_distance_m(from, to) > MAX_PIN_CORRECTION_M)
    }
}
