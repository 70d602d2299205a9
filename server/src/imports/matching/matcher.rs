use std::collections::HashMap;
use std::hash::Hash;

use itertools::Itertools;

use super::Identity;

/// Comparing the rows and records of one name is quadratic. Past this count, they need codes.
const MAX_COMPARISON_COUNT: usize = 1_000_000;

/// The values are indexes into the rows or the records.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Match {
    New,
    Record(usize),
    DuplicateOfRow(usize),
    Ambiguous,
}

struct Matcher<'a> {
    rows: &'a [Identity],
    records: &'a [Identity],
    is_unchanged: &'a dyn Fn(usize, usize) -> bool,
    /// `None` while a row is undecided.
    matches: Vec<Option<Match>>,
    is_record_matched: Vec<bool>,
}

/// The undecided rows and the unmatched records that have one key.
struct Group {
    row_indexes: Vec<usize>,
    record_indexes: Vec<usize>,
    /// Several rows or several records have the key, counting those already matched.
    is_key_shared: bool,
}

/// Returns one match for each row; no two rows match the same record.
/// `is_unchanged(row_index, record_index)` tells whether that row would leave that record as it is.
pub fn match_rows(
    rows: &[Identity],
    records: &[Identity],
    is_unchanged: &dyn Fn(usize, usize) -> bool,
) -> Vec<Match> {
    let mut matcher = Matcher {
        rows,
        records,
        is_unchanged,
        matches: vec![None; rows.len()],
        is_record_matched: vec![false; records.len()],
    };
    matcher.mark_duplicate_codes();
    matcher.mark_duplicates_without_code();
    matcher.run_passes();

    let matches = matcher.matches.into_iter();
    matches
        .map(|row_match| row_match.unwrap_or(Match::New))
        .collect()
}

impl<'a> Matcher<'a> {
    /// Each pass sees what the stricter passes before it left undecided.
    fn run_passes(&mut self) {
        self.match_by_code(|identity| identity.code.as_ref());
        self.match_by_code(|identity| {
            Some((
                identity.get_normalized_code()?,
                &identity.name,
                &identity.qualifier,
            ))
        });

        let get_full_key = |identity: &'a Identity| Some(identity.get_full_key());
        self.match_by_values(get_full_key, get_full_key);
        let get_qualified_name =
            |identity: &'a Identity| Some((&identity.name, &identity.qualifier));
        self.match_by_values(get_qualified_name, get_qualified_name);

        // The row omits the address or unit that the record has.
        self.match_by_values(
            |row| row.qualifier.is_none().then_some(&row.name),
            |record| Some(&record.name),
        );
        // The row adds an address or unit to a record that is otherwise equal.
        self.match_by_values(
            |row| Some((&row.name, row.tiebreaker)),
            |record| {
                record
                    .qualifier
                    .is_none()
                    .then_some((&record.name, record.tiebreaker))
            },
        );
    }

    fn mark_duplicate_codes(&mut self) {
        for row_indexes in group_indexes(self.rows, |row| row.code.as_ref()).into_values() {
            for &row_index in &row_indexes[1..] {
                self.set_match(row_index, Match::DuplicateOfRow(row_indexes[0]));
            }
        }
    }

    /// Equal rows are not duplicates while there are as many equal records.
    fn mark_duplicates_without_code(&mut self) {
        let record_counts = self.records.iter().counts_by(Identity::get_full_key);
        for (key, row_indexes) in group_indexes(self.rows, |row| Some(row.get_full_key())) {
            let allowed_count = record_counts.get(&key).copied().unwrap_or(1);
            for &row_index in row_indexes.iter().skip(allowed_count) {
                if self.rows[row_index].code.is_none() {
                    self.set_match(row_index, Match::DuplicateOfRow(row_indexes[0]));
                }
            }
        }
    }

    fn match_by_code<Key: Hash + Eq>(&mut self, get_key: impl Fn(&'a Identity) -> Option<Key>) {
        for group in self.list_groups(&get_key, &get_key) {
            if let ([row_index], [record_index]) =
                (&group.row_indexes[..], &group.record_indexes[..])
            {
                self.set_match(*row_index, Match::Record(*record_index));
            }
        }
    }

    fn match_by_values<Key: Hash + Eq>(
        &mut self,
        get_row_key: impl Fn(&'a Identity) -> Option<Key>,
        get_record_key: impl Fn(&'a Identity) -> Option<Key>,
    ) {
        for group in self.list_groups(get_row_key, get_record_key) {
            self.match_group(&group);
        }
    }

    fn list_groups<Key: Hash + Eq>(
        &self,
        get_row_key: impl Fn(&'a Identity) -> Option<Key>,
        get_record_key: impl Fn(&'a Identity) -> Option<Key>,
    ) -> Vec<Group> {
        let mut records_by_key = group_indexes(self.records, get_record_key);
        let create_group = |(key, mut row_indexes): (Key, Vec<usize>)| {
            let mut record_indexes = records_by_key.remove(&key)?;
            let is_key_shared = row_indexes.len() > 1 || record_indexes.len() > 1;
            row_indexes.retain(|index| self.matches[*index].is_none());
            record_indexes.retain(|index| !self.is_record_matched[*index]);
            (!row_indexes.is_empty()).then_some(Group {
                row_indexes,
                record_indexes,
                is_key_shared,
            })
        };
        group_indexes(self.rows, get_row_key)
            .into_iter()
            .filter_map(create_group)
            .collect()
    }

    fn match_group(&mut self, group: &Group) {
        let Some(candidate_lists) = self.list_candidates(group) else {
            for &row_index in &group.row_indexes {
                self.set_match(row_index, Match::Ambiguous);
            }
            return;
        };
        let row_counts_by_record = candidate_lists.iter().flatten().counts();

        for (&row_index, candidates) in group.row_indexes.iter().zip(&candidate_lists) {
            let is_certain = |record_index: usize| {
                // In a chain, a distant pin can be a corrected one or another branch.
                let is_distant = self.rows[row_index].is_distant_from(&self.records[record_index]);
                row_counts_by_record[&record_index] == 1 && !(group.is_key_shared && is_distant)
            };
            let row_match = match candidates[..] {
                [] => continue,
                [record_index] if is_certain(record_index) => Match::Record(record_index),
                _ => self
                    .find_unchanged_record(row_index, candidates)
                    .map_or(Match::Ambiguous, Match::Record),
            };
            self.set_match(row_index, row_match);
        }
    }

    /// Returns the records that each row of `group` can describe, or `None` if there are too many.
    fn list_candidates(&self, group: &Group) -> Option<Vec<Vec<usize>>> {
        let is_last_pair = group.row_indexes.len() == 1 && group.record_indexes.len() == 1;
        let mut indexes_without_code = group.record_indexes.clone();
        indexes_without_code.retain(|index| self.records[*index].code.is_none());

        let list_row_candidates = |row: &Identity| {
            // A row's new code can be added to a record, but never replaces another code.
            let indexes = match row.code {
                Some(_) => &indexes_without_code,
                None => &group.record_indexes,
            };
            let is_candidate =
                |index: &usize| is_last_pair || !row.is_distant_from(&self.records[*index]);
            (indexes.len() * group.row_indexes.len() <= MAX_COMPARISON_COUNT)
                .then(|| indexes.iter().copied().filter(is_candidate).collect())
        };
        group
            .row_indexes
            .iter()
            .map(|index| list_row_candidates(&self.rows[*index]))
            .collect()
    }

    /// A row that changes nothing is harmless, whichever of the candidates it describes.
    fn find_unchanged_record(&self, row_index: usize, candidates: &[usize]) -> Option<usize> {
        let mut indexes = candidates.iter().copied();
        indexes
            .find(|index| !self.is_record_matched[*index] && (self.is_unchanged)(row_index, *index))
    }

    fn set_match(&mut self, row_index: usize, row_match: Match) {
        self.matches[row_index] = Some(row_match);
        if let Match::Record(record_index) = row_match {
            self.is_record_matched[record_index] = true;
        }
    }
}

/// Omits the identities for which `get_key` returns `None`.
fn group_indexes<'a, Key: Hash + Eq>(
    identities: &'a [Identity],
    get_key: impl Fn(&'a Identity) -> Option<Key>,
) -> HashMap<Key, Vec<usize>> {
    let entries = identities.iter().enumerate();
    entries
        .filter_map(|(index, identity)| Some((get_key(identity)?, index)))
        .into_group_map()
}
