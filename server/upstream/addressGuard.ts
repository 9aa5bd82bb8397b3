import type { LookupAddress } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';

import ipaddr from 'ipaddr.js';

import type { ServerConfig } from '../config';
import { HttpError } from '../httpError';

export type HostRules = Pick<ServerConfig, 'enterprisePortals' | 'privateHosts'>;
export type HostnameResolver = (hostname: string) => Promise<LookupAddress[]>;

const IPV6_GLOBAL_UNICAST_RANGE = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(addressText: string): boolean {
  const address = ipaddr.process(addressText);
  const isGlobal = address.kind() === 'ipv4' || address.match(IPV6_GLOBAL_UNICAST_RANGE);
  return isGlobal && address.range() === 'unicast';
}

/** Whether the operator allowed this host to use http and a private address. */
export function isConfiguredHost(rules: HostRules, url: URL): boolean {
  const port = Number(url.port || (url.protocol === 'https:' ? 443 : 80));
  return (
    rules.enterprisePortals.some((portal) => new URL(portal.url).origin === url.origin) ||
    rules.privateHosts.some(
      (host) => host.hostname === url.hostname && (host.port ?? port) === port,
    )
  );
}

/** Older web maps hold http URLs of servers that now answer on https. */
export function upgradeToHttps(rules: HostRules, url: URL): URL {
  return isConfiguredHost(rules, url) ? url : new URL(url.href.replace(/^http:/, 'https:'));
}

function createBlockedHostError(hostname: string): HttpError {
  return new HttpError(
    'blockedHost',
    `${hostname} has a private address and is not listed in ARCGIS_PRIVATE_HOSTS`,
  );
}

/** Node connects to a literal IP address without calling `lookup`, so it needs its own check. */
export function assertPublicLiteralAddress(url: URL): void {
  const address = url.hostname.replace(/^\[|\]$/g, '');
  if (isIP(address) !== 0 && !isPublicAddress(address)) throw createBlockedHostError(url.hostname);
}

/**
 * Creates an agent `lookup` that refuses private addresses. The socket connects to the same
 * addresses that were checked, so a DNS answer that changes between two queries has no effect.
 */
export function createPublicLookup(resolveHostname: HostnameResolver): LookupFunction {
  async function resolvePublicAddresses(hostname: string): Promise<LookupAddress[]> {
    const addresses = await resolveHostname(hostname);
    if (!addresses.every(({ address }) => isPublicAddress(address))) {
      throw createBlockedHostError(hostname);
    }
    return addresses;
  }

  return (hostname, options, callback) => {
    resolvePublicAddresses(hostname).then(
      (addresses) => {
        if (options.all) callback(null, addresses);
        else callback(null, addresses[0].address, addresses[0].family);
      },
      (error) => callback(error, []),
    );
  };
}
