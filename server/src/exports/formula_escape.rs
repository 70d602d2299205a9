//! A spreadsheet program evaluates a CSV field that starts like a formula, even a quoted one. An
//! export prefixes such text with an apostrophe, and an import removes it.

use std::borrow::Cow;

const FORMULA_PREFIXES: [char; 6] = ['=', '+', '-', '@', '\t', '\r'];

pub fn escape_formula(text: &str) -> Cow<'_, str> {
    if needs_escape(text) {
        format!("'{text}").into()
    } else {
        text.into()
    }
}

pub fn unescape_formula(field: &str) -> &str {
    field
        .strip_prefix('\'')
        .filter(|text| needs_escape(text))
        .unwrap_or(field)
}

/// Text that already looks escaped is escaped again, so that unescaping restores it.
fn needs_escape(text: &str) -> bool {
    text.trim_start_matches('\'').starts_with(FORMULA_PREFIXES)
}

#[cfg(test)]
mod tests {
    use proptest::proptest;

    use super::*;

    proptest! {
        #[test]
        fn unescape_restores_escaped_text(text in "['=+@a -]{0,5}") {
            assert_eq!(unescape_formula(&escape_formula(&text)), text);
        }
    }
}
