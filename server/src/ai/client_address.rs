use std::net::{IpAddr, Ipv4Addr, SocketAddr};

use actix_web::HttpRequest;
use actix_web::http::header::X_FORWARDED_FOR;
use ipnet::{IpNet, Ipv6Net};

/// One subscriber controls a whole IPv6 network of this size.
const IPV6_CLIENT_PREFIX_LENGTH: u8 = 64;

/// Returns the address that identifies the client for rate limiting.
///
/// A client can send any `X-Forwarded-For`, and each proxy appends to it. The header is therefore
/// read from the right, and only while the previous hop is in `trusted_proxies`.
pub fn resolve_client_address(request: &HttpRequest, trusted_proxies: &[IpNet]) -> IpAddr {
    let forwarded_hops: Vec<&[u8]> = request
        .headers()
        .get_all(X_FORWARDED_FOR)
        .flat_map(|header| header.as_bytes().split(|&byte| byte == b','))
        .collect();
    let mut forwarded_addresses = forwarded_hops.into_iter().rev().map_while(parse_hop);

    let mut address = request
        .peer_addr()
        .map_or(Ipv4Addr::UNSPECIFIED.into(), |peer| {
            peer.ip().to_canonical()
        });
    while trusted_proxies.iter().any(|proxy| proxy.contains(&address))
        && let Some(forwarded_address) = forwarded_addresses.next()
    {
        address = forwarded_address.to_canonical();
    }

    match address {
        IpAddr::V4(_) => address,
        IpAddr::V6(address) => Ipv6Net::new_assert(address, IPV6_CLIENT_PREFIX_LENGTH)
            .network()
            .into(),
    }
}

/// Some proxies append the client's port to its address.
fn parse_hop(hop: &[u8]) -> Option<IpAddr> {
    let text = str::from_utf8(hop).ok()?.trim();
    text.parse()
        .or_else(|_| text.parse().map(|socket: SocketAddr| socket.ip()))
        .ok()
}

#[cfg(test)]
mod tests {
    use actix_web::test::TestRequest;

    use super::*;

    fn resolve_address(peer: &str, forwarded_for: &str) -> String {
        let request = TestRequest::default()
            .peer_addr(SocketAddr::new(peer.parse().unwrap(), 50_000))
            .insert_header((X_FORWARDED_FOR, forwarded_for.as_bytes()))
            .to_http_request();
        resolve_client_address(&request, &["10.0.0.0/8".parse().unwrap()]).to_string()
    }

    #[test]
    fn ignores_the_header_from_an_untrusted_peer() {
        assert_eq!(resolve_address("192.0.2.1", "192.0.2.9"), "192.0.2.1");
    }

    #[test]
    fn skips_a_chain_of_trusted_proxies() {
        assert_eq!(
            resolve_address("10.0.0.1", "192.0.2.9, 10.0.0.2"),
            "192.0.2.9"
        );
    }

    #[test]
    fn ignores_hops_that_the_client_prepended() {
        assert_eq!(
            resolve_address("10.0.0.1", "é, 192.0.2.7, 192.0.2.9"),
            "192.0.2.9"
        );
    }

    #[test]
    fn stops_at_an_invalid_hop() {
        assert_eq!(
            resolve_address("10.0.0.1", "192.0.2.7, unknown"),
            "10.0.0.1"
        );
    }

    #[test]
    fn removes_the_port_from_a_hop() {
        assert_eq!(resolve_address("10.0.0.1", "192.0.2.9:4711"), "192.0.2.9");
    }

    #[test]
    fn groups_ipv6_addresses_by_network() {
        assert_eq!(
            resolve_address("2001:db8:1:2:3:4:5:6", ""),
            "2001:db8:1:2::"
        );
    }

    #[test]
    fn treats_an_ipv4_mapped_peer_as_ipv4() {
        assert_eq!(resolve_address("::ffff:192.0.2.1", ""), "192.0.2.1");
    }
}
