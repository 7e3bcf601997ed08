import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

// A phone or a home is assigned a whole /64, which is the first four 16-bit groups of an address.
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns the client's rate limit key: its IPv4 address, or the /64 subnet of its IPv6 address. */
export function getClientNetwork({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  // Converts an IPv4-mapped address, `::ffff:192.0.2.1`, to IPv4.
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')
    : address.toString();
}
