use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const IPV6_PREFIX_MASK: u128 = u128::MAX << 64;

/// The caller's IPv4 address, or their IPv6 /64 prefix, since one subscriber holds a whole /64.
pub struct ClientAddress(pub String);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer_address) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .context("the router is served without ConnectInfo")?;
        let address = get_forwarded_address(&parts.headers)
            .filter(|_| state.config.behind_tls_proxy)
            .unwrap_or(peer_address.ip());
        Ok(Self(match address.to_canonical() {
            IpAddr::V4(address) => address.to_string(),
            IpAddr::V6(address) => Ipv6Addr::from(address.to_bits() & IPV6_PREFIX_MASK).to_string(),
        }))
    }
}

/// The proxy appends the last `X-Forwarded-For` entry; the client controls all earlier ones.
fn get_forwarded_address(headers: &HeaderMap) -> Option<IpAddr> {
    let header = headers.get_all("x-forwarded-for").iter().next_back()?;
    let last_entry = header.to_str().ok()?.rsplit(',').next()?;
    last_entry.trim().parse().ok()
}
