"""Identifies a client for rate limiting."""

from ipaddress import IPv4Address, IPv6Network, ip_address


def get_client_network(remote_address: str | None) -> str:
    """Return the IPv4 address, or the IPv6 /64 prefix, since one subscriber holds a whole /64."""
    try:
        address = ip_address(remote_address or "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv4Address):
        return str(address)
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
