use std::env;

use chrono::{DateTime, NaiveDate, Utc};
use rand::prelude::*;

use crate::support::*;

const DEFAULT_SEED_COUNT: u64 = 2;

/// Yields a generator for each seed below `SEED_COUNT`. A failed test's output ends with its seed.
pub fn list_generators() -> impl Iterator<Item = StdRng> {
    let seed_count =
        env::var("SEED_COUNT").map_or(DEFAULT_SEED_COUNT, |count| count.parse().unwrap());
    (0..seed_count)
        .inspect(|seed| println!("seed {seed}"))
        .map(StdRng::seed_from_u64)
}

/// Prefers an extreme value of `valid_value`'s type, which passes decoding and reaches the rules.
pub fn choose_bad_value(generator: &mut StdRng, valid_value: &Value) -> Value {
    let values = match valid_value {
        _ if generator.random_bool(0.2) => list_wrong_types(),
        Value::Number(_) => list_numbers(),
        Value::String(text) if text.parse::<DateTime<Utc>>().is_ok() => list_instants(),
        Value::String(text) if text.parse::<NaiveDate>().is_ok() => list_dates(),
        Value::String(_) => list_texts(),
        _ => list_wrong_types(),
    };
    values.choose(generator).unwrap().clone()
}

fn list_wrong_types() -> Vec<Value> {
    let mut values = parse_words(r#"null true 7 -0.5 "text" [] [null] {} {"id":{}}"#);
    values.push(vec![1; 1000].into());
    values.push((0..200).fold(Value::Null, |value, _| Value::Array(vec![value])));
    values
}

fn list_numbers() -> Vec<Value> {
    parse_words(
        r#"0 -0.0 -1 0.5 0.005 19.999 90 -90 180 -180 1e6 1e10 1e12 -1e12 1e-28 5e-324 7.9e28 8e28
           32768 2147483648 4294967295 -9223372036854775808 18446744073709551615 1.7e308 -1.7e308
           "NaN" "1e4294967296" "1e-999" "79228162514264337593543950335""#,
    )
}

fn list_instants() -> Vec<Value> {
    split_words(
        "1970-01-01T00:00:00Z 1969-12-31T23:59:59Z 0000-01-01T00:00:00Z 9999-12-31T23:59:59Z
         +262142-12-31T23:59:59Z -262143-01-01T00:00:00Z 2027-02-30T10:00:00Z 2027-03-10T24:00:00Z
         2027-03-10T09:59:60.999Z 2027-03-09T23:59:60Z 2027-03-10T09:00:00.000000001Z 2027-03-10T10:00:00
         2027-03-10T10:00:00+23:59 2027-03-10T10:00:00-23:59 2027-03-10T17:30:00Z 2027-03-11T10:00:00Z",
    )
}

fn list_dates() -> Vec<Value> {
    split_words(
        "0000-01-01 1999-12-31 2000-01-01 2100-12-31 2101-01-01 9999-12-31 +262142-12-31 -262143-01-01
         2027-02-29 2028-02-29 2027-13-01 2027-00-00 2027-3-1 10/03/2027",
    )
}

/// Also has extreme months, times, zones, addresses, ids and cursors.
fn list_texts() -> Vec<Value> {
    let mut texts = split_words(
        "\0 a\0b \u{1}\u{b}\u{ffff} \u{202e}\u{feff} İ\u{301}ß '\"\\%_; <a>&amp;_x0000_ =1+1 .. ../.. %00 %ED%A0%80
         2100-12 2027-13 +262142-12 00:00 23:59 24:00 Pacific/Kiritimati Etc/GMT+12 Etc/Unknown a@b @ \"a\"@example.com
         00000000-0000-0000-0000-000000000000 -8000000000000000000.ffffffffffffffffffffffffffffffff
         8000000000000000000.ffffffffffffffffffffffffffffffff.8000000000000000",
    );
    texts.extend(["", " ", "a\r\nb: c"].map(Value::from));
    texts.extend(["😀".repeat(200), "😀".repeat(2000), "9".repeat(10_000)].map(Value::from));
    texts
}

fn split_words(text: &str) -> Vec<Value> {
    text.split_ascii_whitespace().map(Value::from).collect()
}

fn parse_words(text: &str) -> Vec<Value> {
    let words = text.split_ascii_whitespace();
    words.map(|json| json.parse().unwrap()).collect()
}
