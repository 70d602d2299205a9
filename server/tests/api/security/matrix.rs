use std::collections::HashMap;

use super::operation::Operation;

const MATRIX: &str = include_str!("matrix.txt");

pub struct Row {
    pub operation: Operation,
    pub cells_by_caller: HashMap<&'static str, &'static str>,
}

impl Row {
    /// Returns a caller for whom the operation's example succeeds.
    pub fn get_permitted_caller(&self) -> &'static str {
        let is_permitted =
            |caller: &&str| matches!(self.cells_by_caller[caller], "ok" | "shared" | "private");
        let mut callers = ["owner", "admin", "invitee", "nonmember"].into_iter();
        callers.find(is_permitted).unwrap()
    }
}

pub fn list_rows() -> Vec<Row> {
    let mut lines = MATRIX
        .lines()
        .filter(|line| !line.is_empty() && !line.starts_with('#'));
    let header = lines.next().unwrap();
    let name_width = header.find("anonymous").unwrap();
    let parse_row = |line: &'static str| {
        let (name, cells) = line.split_at(name_width);
        let callers = header[name_width..].split_whitespace();
        Row {
            operation: Operation(name.trim()),
            cells_by_caller: callers.zip(cells.split_whitespace()).collect(),
        }
    };
    lines.map(parse_row).collect()
}

/// Omits the socket messages, which have no input.
pub fn list_request_rows() -> Vec<Row> {
    let mut rows = list_rows();
    rows.retain(|row| row.operation.get_message_type().is_none());
    rows
}
