import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_LENGTH = 64;

/** Returns an IPv4 address itself, and an IPv6 address's /64, all of which one subscriber can use. */
export function getNetwork(ipAddress) {
  // A trusted proxy may forward text that is no address, such as "unknown".
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString();
}
