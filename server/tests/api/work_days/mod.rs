mod auto_ending;
mod clock_skew;
mod ending;
mod schedules;
mod starting;
mod tracking;
