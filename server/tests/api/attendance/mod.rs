mod endpoint;
mod reactivation;
mod vectors;
