//! Imports clients, products and users from CSV or XLSX. `pipeline` has the steps in order.

mod entities;
mod form;
mod header_row;
mod mapped_table;
mod mapping;
mod matching;
mod pipeline;
mod plan;
mod report;
mod routes;
mod row_reader;
mod sheet;
mod table;
mod values;
mod vocabulary;

pub use routes::create_router;
