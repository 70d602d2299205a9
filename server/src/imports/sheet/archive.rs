//! Bounds what calamine allocates when it opens an XLSX file. It loads all shared strings, styles
//! and sheet definitions, and takes up to hundreds of bytes for an element of five.

use std::collections::HashMap;
use std::io::{self, BufRead, BufReader, Cursor, Read};

use quick_xml::Reader;
use quick_xml::events::Event;
use zip::ZipArchive;

use super::reject_format;
use super::rows::{MAX_CONTENT_BYTES, reject_content_size};
use crate::error::ApiResult;

/// Excel allows 65,490 cell formats, and lists them in two tables.
const MAX_DEFINITION_COUNT: usize = 150_000;
const MAX_SHARED_STRING_COUNT: usize = 2_000_000;
const MAX_SHEET_COUNT: usize = 1000;

type ElementCounts = HashMap<String, usize>;

pub fn validate_archive(file: &[u8]) -> ApiResult<()> {
    let mut archive = ZipArchive::new(Cursor::new(file)).map_err(reject_format)?;
    let mut remaining_bytes = MAX_CONTENT_BYTES as u64;
    let mut element_counts = ElementCounts::new();
    for index in 0..archive.len() {
        let entry = archive.by_index(index).map_err(reject_format)?;
        let declared_bytes = entry.size();
        remaining_bytes = remaining_bytes
            .checked_sub(declared_bytes)
            .ok_or_else(reject_content_size)?;

        let mut content = BufReader::new(entry.take(declared_bytes + 1));
        validate_elements(&mut content, &mut element_counts)?;
        io::copy(&mut content, &mut io::sink()).map_err(reject_format)?;
        if content.get_ref().limit() == 0 {
            return Err(reject_format("a zip entry exceeds its declared size"));
        }
    }
    Ok(())
}

/// Checks every entry, because the file itself names the entries that calamine reads. Like
/// calamine, it stops at the first XML error.
fn validate_elements(content: impl BufRead, counts: &mut ElementCounts) -> ApiResult<()> {
    let mut reader = Reader::from_reader(content);
    reader.config_mut().check_end_names = false;
    let mut buffer = Vec::new();
    loop {
        buffer.clear();
        match reader.read_event_into(&mut buffer) {
            Ok(Event::Start(tag) | Event::Empty(tag)) => {
                validate_element(tag.local_name().as_ref(), tag.len(), counts)?;
            }
            Ok(Event::Eof) | Err(_) => return Ok(()),
            Ok(_) => {}
        }
    }
}

/// calamine copies a font name or a number format into every cell format that uses it, and a
/// relationship's target into every sheet, so the length of those tags is limited too.
fn validate_element(name: &str, tag_bytes: usize, counts: &mut ElementCounts) -> ApiResult<()> {
    let (max_count, max_tag_bytes) = match name {
        "si" => (MAX_SHARED_STRING_COUNT, usize::MAX),
        "sheet" => (MAX_SHEET_COUNT, 1024),
        "name" | "numFmt" => (MAX_DEFINITION_COUNT, 1024),
        "Relationship" => (MAX_DEFINITION_COUNT, 64 * 1024),
        "xf" | "font" | "fill" | "border" | "definedName" => (MAX_DEFINITION_COUNT, usize::MAX),
        _ => return Ok(()),
    };
    let count = counts.entry(name.to_owned()).or_default();
    *count += 1;
    if *count > max_count {
        return Err(reject_format(format!(
            "it has over {max_count} <{name}> elements"
        )));
    }
    if tag_bytes > max_tag_bytes {
        return Err(reject_format(format!(
            "a <{name}> tag has over {max_tag_bytes} bytes"
        )));
    }
    Ok(())
}
