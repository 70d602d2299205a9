use iso_currency::Currency;
use rust_decimal::Decimal;
use serde::Deserialize;
use unicode_properties::{GeneralCategory, UnicodeGeneralCategory};
use utoipa::ToSchema;

use super::Notation;
use crate::imports::vocabulary::Words;

const MINUS_SIGNS: [char; 3] = ['-', '−', '–'];
/// `399,-` and `500/-` are whole amounts, not negative ones.
const WHOLE_AMOUNT_SUFFIXES: [&str; 5] = [",-", ".-", "/-", ",–", ".–"];
const CURRENCY_ABBREVIATIONS: Words =
    Words("kr rs rp rm r q s/ bs gs fr ksh tk zł kč ft lei tl rmb nis cfa руб грн лв 円 元");
/// Symbols with the letters of their country.
const QUALIFIED_SYMBOLS: Words =
    Words("us$ u$s r$ a$ au$ c$ ca$ nz$ hk$ s$ nt$ mx$ rd$ ar$ col$ $u $us $ca e£ cn¥ jp¥ gh₵");

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum DecimalMark {
    Point,
    Comma,
}

impl Notation for DecimalMark {
    type Value = Decimal;

    const ALL: [Self; 2] = [Self::Point, Self::Comma];
    const INVALID_CODE: &str = "invalidNumber";
    const AMBIGUOUS_CODE: &str = "ambiguousNumber";
    const EXPECTED_FORM: &str = "a number such as 1250 or 1.25";

    fn parse(self, text: &str) -> Option<Decimal> {
        let (prefix, digits, suffix) = split_affixes(text)?;
        let suffix = WHOLE_AMOUNT_SUFFIXES
            .iter()
            .find_map(|mark| suffix.strip_prefix(mark))
            .unwrap_or(suffix);
        let magnitude = self.parse_magnitude(digits)?;
        match (
            extract_sign(prefix)?.as_str(),
            extract_sign(suffix)?.as_str(),
        ) {
            ("" | "+", "") => Some(magnitude),
            ("-", "") | ("", "-") | ("(", ")") => Some(-magnitude),
            _ => None,
        }
    }
}

impl DecimalMark {
    fn parse_magnitude(self, text: &str) -> Option<Decimal> {
        let (decimal_mark, group_mark) = match self {
            Self::Point => ('.', ','),
            Self::Comma => (',', '.'),
        };
        if text.contains(['e', 'E']) {
            return Decimal::from_scientific(&text.replace(decimal_mark, ".")).ok();
        }
        let (integer, fraction) = text.split_once(decimal_mark).unwrap_or((text, "0"));
        let groups: Vec<_> = integer.split([group_mark, ' ', '\'', '’']).collect();
        if !is_valid_grouping(&groups) || !has_only_digits(fraction) {
            return None;
        }
        let magnitude: Decimal = format!("0{}.{fraction}", groups.concat()).parse().ok()?;
        Some(magnitude.normalize())
    }
}

pub fn is_number(text: &str) -> bool {
    DecimalMark::ALL
        .iter()
        .any(|mark| mark.parse(text).is_some())
}

/// Accounting formats show a dash where there is no amount.
pub fn is_blank_amount(text: &str) -> bool {
    extract_sign(text).is_some_and(|sign| sign == "-")
}

/// Excel saves a long barcode or phone number to CSV in the form `7.03123E+12`.
pub fn is_truncated_number(text: &str) -> bool {
    text.contains("E+") && is_number(text)
}

/// Splits `text` before its first digit and after its last one.
fn split_affixes(text: &str) -> Option<(&str, &str, &str)> {
    let mut start = text.find(|character: char| character.is_ascii_digit())?;
    let end = text.rfind(|character: char| character.is_ascii_digit())? + 1;
    // The point of `.5` belongs to the number, unlike that of `Rs.5`.
    if let Some(prefix) = text[..start].strip_suffix(['.', ','])
        && !CURRENCY_ABBREVIATIONS.contains(&remove_signs(prefix).to_lowercase())
    {
        start = prefix.len();
    }
    Some((&text[..start], &text[start..end], &text[end..]))
}

/// Returns the signs and brackets of `affix`, or `None` if the rest of it is not a currency.
fn extract_sign(affix: &str) -> Option<String> {
    let currency = remove_signs(affix);
    let signs: String = affix.matches(is_sign).collect();
    (currency.is_empty() || is_currency(currency)).then(|| signs.replace(MINUS_SIGNS, "-"))
}

fn remove_signs(affix: &str) -> &str {
    affix.trim_matches(|character| character == ' ' || is_sign(character))
}

fn is_sign(character: char) -> bool {
    MINUS_SIGNS.contains(&character) || matches!(character, '+' | '(' | ')')
}

/// Accepts `€`, `US$`, `EUR` and `kr.`, but no word that changes the value, such as `K€`, `MIL`
/// or `CR`.
fn is_currency(text: &str) -> bool {
    let is_symbol =
        |character: char| character.general_category() == GeneralCategory::CurrencySymbol;
    let code = text.trim_matches(is_symbol);
    let key = text.to_lowercase();
    code.is_empty()
        || Currency::from_code(code).is_some()
        || QUALIFIED_SYMBOLS.contains(&key)
        || CURRENCY_ABBREVIATIONS.contains(key.trim_end_matches('.'))
}

/// Accepts groups of three digits, and India's groups of two before the last one.
fn is_valid_grouping(groups: &[&str]) -> bool {
    let has_valid_lengths = match groups {
        [first, middle @ .., last] => {
            (1..=3).contains(&first.len())
                && !first.starts_with('0')
                && middle.iter().all(|group| (2..=3).contains(&group.len()))
                && last.len() == 3
        }
        _ => true,
    };
    has_valid_lengths && groups.iter().all(|group| has_only_digits(group))
}

fn has_only_digits(text: &str) -> bool {
    text.bytes().all(|byte| byte.is_ascii_digit())
}

#[cfg(test)]
mod tests {
    use proptest::proptest;

    use super::*;
    use crate::imports::values::{detect_notation, parse_value};

    /// `expected` is the number, or the error code.
    #[track_caller]
    fn assert_parsed(texts: &[&str], expected: &str) {
        for text in texts {
            let result = parse_value::<DecimalMark>("price", text, None);
            let actual =
                result.map_or_else(|error| error.to_body().code, |number| number.to_string());
            assert_eq!(actual, expected, "{text}");
        }
    }

    #[test]
    fn accepts_either_decimal_mark() {
        assert_parsed(&["0.125", "0,125", ".125", "$.125", "US$.125"], "0.125");
    }

    #[test]
    fn removes_thousands_separators() {
        assert_parsed(
            &[
                "1,234,567.5",
                "1.234.567,50",
                "1 234 567,5",
                "1'234'567.50",
                "12,34,567.5",
            ],
            "1234567.5",
        );
    }

    #[test]
    fn removes_currency() {
        assert_parsed(
            &[
                "$12.50",
                "12,50 €",
                "R$ 12,50",
                "US$12.50",
                "MXN$12.50",
                "NOK 12,50",
                "kr. 12,50",
                "Rs.12.50",
                "₹12.5",
            ],
            "12.5",
        );
    }

    #[test]
    fn accepts_each_negative_form() {
        assert_parsed(
            &[
                "-7.5", "−7,5", "7.50-", "(7.50)", "($7.50)", "-$7.50", "$ -7.50",
            ],
            "-7.5",
        );
    }

    #[test]
    fn reads_dash_after_decimal_mark_as_whole_amount() {
        assert_parsed(&["399,-", "kr 399,-", "399.– CHF", "Rs. 399/-"], "399");
    }

    #[test]
    fn accepts_exponent() {
        assert_parsed(&["1.25e1", "1,25E+01"], "12.5");
    }

    #[test]
    fn rejects_single_mark_before_three_digits() {
        assert_parsed(&["39.819", "1,250", "$1,250"], "ambiguousNumber");
    }

    #[test]
    fn rejects_text_that_could_change_the_value() {
        assert_parsed(
            &[
                "12k", "100 CR", "about 5", "5%", "10-12", "1,2,3", "12 50", "(5", "NaN", "1_0",
                "1e99",
            ],
            "invalidNumber",
        );
    }

    #[test]
    fn rejects_multiplier_that_resembles_a_currency() {
        assert_parsed(
            &["12K€", "1,5 M€", "M$ 15", "2 MIL", "3 MIO"],
            "invalidNumber",
        );
    }

    #[test]
    fn detects_decimal_mark_from_unambiguous_value() {
        assert_eq!(
            detect_notation(["1.250", "7", "3,5"].into_iter()),
            Some(DecimalMark::Comma)
        );
    }

    #[test]
    fn detects_no_decimal_mark_in_mixed_column() {
        assert_eq!(
            detect_notation::<DecimalMark>(["2.5", "3,5"].into_iter()),
            None
        );
    }

    proptest! {
        #[test]
        fn never_panics(text in "[-−(+$€R. ]{0,3}[0-9.,' eE+-]{0,40}\\PC{0,2}") {
            is_number(&text);
        }
    }
}
