import ipaddr from 'ipaddr.js';

/** What counts as one caller: an IPv4 address, or an IPv6 /64, since one subscriber gets all of that. */
export function networkOf(address = ''): string {
  if (!address.includes(':') || !ipaddr.IPv6.isValid(address)) return address;
  const parsed = ipaddr.IPv6.parse(address);
  if (parsed.isIPv4MappedAddress()) return parsed.toIPv4Address().toString();
  return new ipaddr.IPv6([...parsed.parts.slice(0, 4), 0, 0, 0, 0]).toString();
}
