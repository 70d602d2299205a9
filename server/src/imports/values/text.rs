use itertools::Itertools;
use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

const NO_BREAK_SPACES: [char; 3] = ['\u{a0}', '\u{2007}', '\u{202f}'];
const ZERO_WIDTH_SPACES: [char; 2] = ['\u{200b}', '\u{feff}'];
const MAX_LABEL_LENGTH: usize = 80;
const STOP_WORDS: [&str; 5] = ["of", "de", "del", "do", "du"];
/// As English and Spanish spreadsheet programs write them.
const FORMULA_ERRORS: [&str; 15] = [
    "#N/A",
    "#REF!",
    "#VALUE!",
    "#DIV/0!",
    "#NAME?",
    "#NUM!",
    "#NULL!",
    "#SPILL!",
    "#CALC!",
    "#ERROR!",
    "#N/D",
    "#¡REF!",
    "#¡VALOR!",
    "#¡DIV/0!",
    "#¿NOMBRE?",
];

/// Removes the differences that a reader cannot see.
pub fn normalize_text(text: &str) -> String {
    if text.is_ascii() && !text.contains('\r') {
        return text.trim().to_owned();
    }
    let text = text
        .replace("\r\n", "\n")
        .replace('\r', "\n")
        .replace(NO_BREAK_SPACES, " ")
        .replace(ZERO_WIDTH_SPACES, "");
    text.trim().nfc().collect()
}

/// Returns the value to store: `stored` if the cell is empty or differs only invisibly.
pub fn merge_text(cell: Option<&str>, stored: Option<&str>) -> Option<String> {
    let is_unchanged = cell.is_none() || cell == stored.map(normalize_text).as_deref();
    let text = if is_unchanged { stored } else { cell };
    text.map(str::to_owned)
}

/// Returns a key that ignores case, spacing and typographic punctuation.
pub fn create_match_key(text: &str) -> String {
    let text = normalize_text(text)
        .to_lowercase()
        .split_whitespace()
        .join(" ");
    let replace_punctuation = |character| match character {
        '‘' | '’' => '\'',
        '“' | '”' => '"',
        '–' | '—' => '-',
        other => other,
    };
    text.chars().map(replace_punctuation).collect()
}

/// Returns a key for looking up a label: `Código de cliente (ERP)` becomes `codigocliente`.
pub fn create_word_key(text: &str) -> String {
    let label = text
        .split(['(', '['])
        .find(|part| !part.is_empty())
        .unwrap_or_default();
    let label: String = label
        .nfkd()
        .take(MAX_LABEL_LENGTH)
        .filter(|character| !is_combining_mark(*character))
        .collect();
    label
        .to_lowercase()
        .replace('#', "number")
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !STOP_WORDS.contains(word))
        .collect()
}

pub fn is_formula_error(text: &str) -> bool {
    FORMULA_ERRORS.contains(&text)
}
