mod clients;
mod headers;
mod products;
mod row_queue;
mod user_directory;
mod users;

pub use clients::ClientImporter;
pub use products::ProductImporter;
pub use users::UserImporter;
