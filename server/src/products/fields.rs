use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::error::ApiResult;
use crate::money::validate_unit_price;
use crate::validation::{MAX_NAME_LENGTH, validate_optional_text, validate_text};

/// The editable fields of a product.
#[derive(Clone, PartialEq, Deserialize, ToSchema)]
pub struct ProductFields {
    pub name: String,
    pub code: Option<String>,
    pub unit: Option<String>,
    pub price: Decimal,
}

impl ProductFields {
    pub fn validate(self) -> ApiResult<Self> {
        Ok(Self {
            name: validate_text("name", &self.name, MAX_NAME_LENGTH)?,
            code: validate_optional_text("code", self.code.as_deref(), MAX_NAME_LENGTH)?,
            unit: validate_optional_text("unit", self.unit.as_deref(), MAX_NAME_LENGTH)?,
            price: validate_unit_price("price", self.price)?,
        })
    }
}
