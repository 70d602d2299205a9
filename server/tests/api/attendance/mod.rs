mod endpoint;
mod vectors;
