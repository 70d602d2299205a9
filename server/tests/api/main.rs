//! API tests against the real router and PostgreSQL, in one binary so that they link once.

mod http;
mod openapi;
mod support;
mod work_days;
