//! Recognizes column headers. The words themselves are in `entities/headers.rs`.

use super::values::create_word_key;

pub const TOTAL_LABELS: Words = Words(
    "total totals totales totalt totale totaal grandtotal totalgeneral sum suma summe gesamt",
);

/// Space-separated words in the form that [`create_word_key`] returns, the most specific first.
pub struct Words(pub &'static str);

pub struct Vocabulary {
    /// Words for the entity itself, which can precede or follow a synonym: `Customer name`.
    pub subjects: Words,
    pub fields: &'static [Field],
    /// The fields that a new record needs.
    pub required_fields: &'static [&'static str],
}

pub struct Field {
    pub name: &'static str,
    /// Whole headers.
    pub synonyms: Words,
    /// Words that suggest the field wherever they occur in a header.
    pub keywords: Words,
}

/// How well a header names a field; a lower rank is a better match.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum HeaderRank {
    Synonym(usize),
    /// The header is a subject alone, such as `Customer`, which stands for the name.
    Subject,
    Keyword(usize),
}

impl Words {
    pub fn contains(&self, key: &str) -> bool {
        self.iter().any(|word| word == key)
    }

    fn iter(&self) -> impl Iterator<Item = &'static str> {
        self.0.split_ascii_whitespace()
    }
}

impl Vocabulary {
    pub fn rank_header(&self, field: &Field, header: &str) -> Option<HeaderRank> {
        let key = create_word_key(header);
        let keys = self.list_keys_without_subject(&key);
        if let Some(index) = field
            .synonyms
            .iter()
            .position(|word| word == key || keys.contains(&word))
        {
            return Some(HeaderRank::Synonym(index));
        }
        if field.name == "name" && self.subjects.contains(&key) {
            return Some(HeaderRank::Subject);
        }
        field
            .keywords
            .iter()
            .position(|word| key.contains(word))
            .map(HeaderRank::Keyword)
    }

    /// Ignores keywords, which data such as `9 Harbor Street` contains too.
    pub fn find_field(&self, header: &str) -> Option<&'static str> {
        let is_named = |field: &&Field| {
            self.rank_header(field, header)
                .is_some_and(|rank| rank <= HeaderRank::Subject)
        };
        self.fields.iter().find(is_named).map(|field| field.name)
    }

    pub fn is_synonym(&self, header: &str) -> bool {
        let mut ranks = self
            .fields
            .iter()
            .map(|field| self.rank_header(field, header));
        ranks.any(|rank| matches!(rank, Some(HeaderRank::Synonym(_))))
    }

    fn list_keys_without_subject<'a>(&self, key: &'a str) -> Vec<&'a str> {
        let subjects = self.subjects.iter();
        subjects
            .filter_map(|subject| key.strip_prefix(subject).or(key.strip_suffix(subject)))
            .collect()
    }
}
