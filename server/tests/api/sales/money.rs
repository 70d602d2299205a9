use fieldstride_server::error::ApiResult;
use fieldstride_server::money::{calculate_total, validate_positive_amount, validate_unit_price};
use rust_decimal::Decimal;

use crate::support::*;

fn assert_validity(case_group: &str, validate: fn(&str, Decimal) -> ApiResult<Decimal>) {
    for case in read_vectors("money")[case_group].as_array().unwrap() {
        let is_valid = validate("value", parse_json(&case["value"])).is_ok();

        assert_eq!(is_valid, case["isValid"], "{}", case["value"]);
    }
}

#[test]
fn totals_match_money_vectors() {
    for case in read_vectors("money")["totals"].as_array().unwrap() {
        let items = case["items"].as_array().unwrap().iter();

        let total = calculate_total(
            items.map(|item| (parse_json(&item["qty"]), parse_json(&item["unitPrice"]))),
        );

        assert_eq!(
            total,
            parse_json::<Decimal>(&case["total"]),
            "{}",
            case["name"]
        );
    }
}

#[test]
fn payment_amounts_match_money_vectors() {
    assert_validity("paymentAmounts", validate_positive_amount);
}

#[test]
fn unit_prices_match_money_vectors() {
    assert_validity("unitPrices", validate_unit_price);
}
