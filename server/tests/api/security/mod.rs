//! Tests that cover every route, command and socket message. `matrix.txt` lists these operations,
//! and `examples.rs` holds a valid input for each.

mod authorization;
mod bad_files;
mod bad_input;
mod bad_values;
mod company;
mod coverage;
mod examples;
mod foreign_ids;
mod limits;
mod matrix;
mod operation;
