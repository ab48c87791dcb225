import ipaddr from 'ipaddr.js';
import dns from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';

export class PrivateDestination extends Error {}

type Address = ipaddr.IPv4 | ipaddr.IPv6;

const GLOBAL_IPV6 = '2000::/3';

function isIn(address: Address, network: string): boolean {
  const [first, bits] = ipaddr.parseCIDR(network);
  return address.kind() === first.kind() && address.match(first, bits);
}

/** Whether an IP address is on the public internet, or in one of the private networks that the operator has opened. */
function mayReachAddress(text: string, openNetworks: readonly string[]): boolean {
  const address = ipaddr.process(text);
  const isPublic = address.range() === 'unicast' && (address.kind() === 'ipv4' || isIn(address, GLOBAL_IPV6));
  return isPublic || openNetworks.some((network) => isIn(address, network));
}

/** What can be told without looking a name up. A name is judged when it is connected to, by `guardedLookup`. */
export function mayReachHost(url: string, openNetworks: readonly string[]): boolean {
  const host = new URL(url).hostname.replace(/^\[|\]$|\.$/g, '');
  const address = /(^|\.)localhost$/.test(host) ? '127.0.0.1' : host;
  return !isIP(address) || mayReachAddress(address, openNetworks);
}

/** The socket connects to the very addresses that were checked, so a name cannot change its answer in between. */
export function guardedLookup(openNetworks: readonly string[]): LookupFunction {
  return (hostname, options, done) =>
    dns.lookup(hostname, { ...options, all: true }, (error, found) => {
      if (error) return done(error, []);
      const allowed = found.filter(({ address }) => mayReachAddress(address, openNetworks));
      const [first] = allowed;
      if (!first) return done(new PrivateDestination(), []);
      done(null, options.all ? allowed : first.address, first.family);
    });
}
