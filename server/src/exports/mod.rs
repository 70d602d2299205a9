//! Exports records as XLSX or CSV. Rows stream from PostgreSQL into a temporary file, which is then
//! sent: memory stays bounded, and a slow phone holds no database connection.

mod column;
mod csv_writer;
mod datasets;
mod export_file;
mod formula_escape;
mod labels;
mod options;
mod routes;
mod value;
mod writer;
mod xlsx_writer;

pub use formula_escape::unescape_formula;
pub use routes::{XLSX_MEDIA_TYPE, create_router};
