use crate::error::{ApiError, ApiResult};

const EARTH_RADIUS_M: f64 = 6_371_000.0;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Coordinate {
    pub lat: f64,
    pub lng: f64,
}

impl Coordinate {
    /// `lat_field` names the latitude in the request; the longitude's name is derived from it.
    pub fn validate(lat_field: &str, lat: f64, lng: f64) -> ApiResult<Self> {
        if !(-90.0..=90.0).contains(&lat) {
            return Err(reject_value(lat_field, "must be between -90 and 90"));
        }
        if !(-180.0..=180.0).contains(&lng) {
            let lng_field = lat_field.replace("lat", "lng").replace("Lat", "Lng");
            return Err(reject_value(&lng_field, "must be between -180 and 180"));
        }
        // Location providers report (0, 0) when they have no fix.
        if lat == 0.0 && lng == 0.0 {
            return Err(reject_value(
                lat_field,
                "and its longitude must not both be 0",
            ));
        }
        Ok(Self { lat, lng })
    }

    pub fn validate_optional(
        lat_field: &str,
        lat: Option<f64>,
        lng: Option<f64>,
    ) -> ApiResult<Option<Self>> {
        match (lat, lng) {
            (Some(lat), Some(lng)) => Self::validate(lat_field, lat, lng).map(Some),
            (None, None) => Ok(None),
            _ => Err(reject_value(
                lat_field,
                "and its longitude must be set together",
            )),
        }
    }
}

/// A position that a phone measured.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Fix {
    pub coordinate: Coordinate,
    pub accuracy_m: f64,
    pub mocked: bool,
}

impl Fix {
    pub fn validate(
        lat_field: &str,
        lat: f64,
        lng: f64,
        accuracy_m: f64,
        mocked: Option<bool>,
    ) -> ApiResult<Self> {
        let coordinate = Coordinate::validate(lat_field, lat, lng)?;
        Self::validate_accuracy(coordinate, Some(accuracy_m), mocked)
    }

    pub fn validate_optional(
        lat_field: &str,
        lat: Option<f64>,
        lng: Option<f64>,
        accuracy_m: Option<f64>,
        mocked: Option<bool>,
    ) -> ApiResult<Option<Self>> {
        Coordinate::validate_optional(lat_field, lat, lng)?
            .map(|coordinate| Self::validate_accuracy(coordinate, accuracy_m, mocked))
            .transpose()
    }

    fn validate_accuracy(
        coordinate: Coordinate,
        accuracy_m: Option<f64>,
        mocked: Option<bool>,
    ) -> ApiResult<Self> {
        let accuracy_m = accuracy_m
            .filter(|accuracy_m| *accuracy_m >= 0.0)
            .ok_or_else(|| reject_value("accuracyM", "must be a number >= 0"))?;
        Ok(Self {
            coordinate,
            accuracy_m,
            mocked: mocked.unwrap_or(false),
        })
    }
}

/// The message omits the value, so that a coordinate never reaches a log or a stored sync result.
fn reject_value(field: &str, requirement: &str) -> ApiError {
    ApiError::invalid(field, format!("{field} {requirement}"))
}

/// Returns the haversine distance.
pub fn calculate_distance_m(from: Coordinate, to: Coordinate) -> f64 {
    let half_lat_delta = (to.lat - from.lat).to_radians() / 2.0;
    let half_lng_delta = (to.lng - from.lng).to_radians() / 2.0;
    let haversine = half_lat_delta.sin().powi(2)
        + from.lat.to_radians().cos() * to.lat.to_radians().cos() * half_lng_delta.sin().powi(2);
    // Rounding can exceed 1 for antipodes, where `asin` is NaN.
    2.0 * EARTH_RADIUS_M * haversine.sqrt().min(1.0).asin()
}
