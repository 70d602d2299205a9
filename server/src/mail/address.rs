use crate::error::{ApiError, ApiResult};
use crate::validation::validate_text;

/// The longest address that SMTP can carry.
const MAX_EMAIL_LENGTH: usize = 254;

/// Returns `email` trimmed and in lowercase, the form in which addresses are stored and compared.
pub fn validate_email(email: &str) -> ApiResult<String> {
    let email = validate_text("email", email, MAX_EMAIL_LENGTH)?.to_lowercase();
    match email.parse::<lettre::Address>() {
        Ok(_) => Ok(email),
        Err(error) => Err(ApiError::invalid(
            "email",
            format!("email must be a valid address: {error}"),
        )),
    }
}
