use chrono::{Datelike, NaiveDate};

use super::Notation;

/// `%B` also accepts abbreviated month names.
const UNAMBIGUOUS_FORMATS: [&str; 7] = [
    "%Y-%m-%d",
    "%Y/%m/%d",
    "%d.%m.%Y",
    "%d %B %Y",
    "%d-%B-%Y",
    "%d-%B-%y",
    "%B %d, %Y",
];
/// `%Y` also accepts a day or a two-digit year.
const MIN_FOUR_DIGIT_YEAR: i32 = 1000;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum DateOrder {
    DayFirst,
    MonthFirst,
}

impl Notation for DateOrder {
    type Value = NaiveDate;

    const ALL: [Self; 2] = [Self::DayFirst, Self::MonthFirst];
    const INVALID_CODE: &str = "invalidDate";
    const AMBIGUOUS_CODE: &str = "ambiguousDate";
    const EXPECTED_FORM: &str = "a date as YYYY-MM-DD";

    fn parse(self, text: &str) -> Option<NaiveDate> {
        let ordered_formats = match self {
            Self::DayFirst => ["%d/%m/%Y", "%d/%m/%y", "%d-%m-%Y"],
            Self::MonthFirst => ["%m/%d/%Y", "%m/%d/%y", "%m-%d-%Y"],
        };
        let mut formats = UNAMBIGUOUS_FORMATS.into_iter().chain(ordered_formats);
        formats.find_map(|format| parse_date(text, format))
    }
}

/// Ignores a time of day after the date.
fn parse_date(text: &str, format: &str) -> Option<NaiveDate> {
    let (date, remainder) = NaiveDate::parse_and_remainder(text, format).ok()?;
    let is_complete = remainder.is_empty() || remainder.starts_with([' ', 'T']);
    (is_complete && date.year() >= MIN_FOUR_DIGIT_YEAR).then_some(date)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::imports::values::parse_value;

    fn parse_alone(text: &str) -> Result<String, String> {
        let result = parse_value::<DateOrder>("date", text, None);
        result
            .map(|date| date.to_string())
            .map_err(|error| error.to_body().code)
    }

    #[test]
    fn parses_dates_with_one_reading() {
        for text in [
            "2027-01-31",
            "2027/01/31",
            "2027-01-31 00:00:00",
            "31/01/2027",
            "1/31/2027",
            "1/31/27",
            "31-01-2027",
            "31.01.2027",
            "31 Jan 2027",
            "31-Jan-27",
            "January 31, 2027",
        ] {
            assert_eq!(parse_alone(text), Ok("2027-01-31".into()), "{text}");
        }
    }

    #[test]
    fn rejects_date_with_two_readings() {
        assert_eq!(parse_alone("01/02/2027"), Err("ambiguousDate".into()));
    }

    #[test]
    fn rejects_text_that_is_no_date() {
        for text in ["2027-02-30", "46402", "soon"] {
            assert_eq!(parse_alone(text), Err("invalidDate".into()), "{text}");
        }
    }
}
