use chrono::NaiveDate;
use rust_decimal::Decimal;

use crate::error::ApiResult;
use crate::geo::Coordinate;
use crate::money::validate_amount;
use crate::validation::{MAX_NAME_LENGTH, validate_date, validate_optional_text, validate_text};

/// The editable fields of a client.
#[derive(Clone, Default, PartialEq)]
pub struct ClientFields {
    pub name: String,
    pub code: Option<String>,
    pub contact: Option<String>,
    pub address_line: Option<String>,
    pub pin: Option<Coordinate>,
    pub opening_balance: Option<Decimal>,
    pub opening_balance_date: Option<NaiveDate>,
}

impl ClientFields {
    pub fn validate(self) -> ApiResult<Self> {
        let validate_line = |field, text: Option<String>| {
            validate_optional_text(field, text.as_deref(), MAX_NAME_LENGTH)
        };

        Ok(Self {
            name: validate_text("name", &self.name, MAX_NAME_LENGTH)?,
            code: validate_line("code", self.code)?,
            contact: validate_line("contact", self.contact)?,
            address_line: validate_line("addressLine", self.address_line)?,
            pin: self.pin,
            opening_balance: self
                .opening_balance
                .map(|amount| validate_amount("openingBalance", amount))
                .transpose()?,
            opening_balance_date: self
                .opening_balance_date
                .map(|date| validate_date("openingBalanceDate", date))
                .transpose()?,
        })
    }
}
