import { z } from 'zod';

import { LAYER_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from './limits';
import { parseHttpUrl, removeTrailingSlashes } from './urls';

export interface EnterprisePortal {
  url: string;
  clientId: string;
}

/** A host that may use http and resolve to a private address. A null `port` matches any port. */
export interface PrivateHost {
  hostname: string;
  port: number | null;
}

export interface ServerConfig {
  port: number;
  onlineClientId: string | null;
  enterprisePortals: EnterprisePortal[];
  privateHosts: PrivateHost[];
  /** Maps the wkid of a layer's coordinate system to the wkid of its transformation to WGS84. */
  datumTransformations: ReadonlyMap<number, number>;
  corsOrigins: string[];
  rateLimitPerMinute: number;
  trustedProxyCount: number;
  logLevel: string;
  requestTimeoutMs: number;
  layerTimeoutMs: number;
}

function parseEnterprisePortal(entry: string): EnterprisePortal | null {
  const [urlText, clientId, ...extraParts] = entry.split('=').map((part) => part.trim());
  const url = parseHttpUrl(urlText);
  if (url === null || !clientId || extraParts.length > 0) return null;
  const path = removeTrailingSlashes(url.pathname).replace(/\/(sharing\/rest|home)$/i, '');
  return { url: url.origin + path, clientId };
}

function parsePrivateHost(entry: string): PrivateHost | null {
  const url = parseHttpUrl(entry.includes('://') ? entry : `https://${entry}`);
  if (url === null || url.pathname !== '/' || url.hostname.includes('*')) return null;
  // `url.port` is empty for an explicit default port.
  const portText = /:(\d+)\/?$/.exec(entry)?.[1];
  return { hostname: url.hostname, port: portText === undefined ? null : Number(portText) };
}

function parseDatumTransformation(entry: string): [number, number] | null {
  const match = /^(\d+)\s*=\s*(\d+)$/.exec(entry);
  return match && [Number(match[1]), Number(match[2])];
}

function parseOrigin(entry: string): string | null {
  return parseHttpUrl(entry)?.origin ?? null;
}

function createListSchema<T>(
  parseEntry: (entry: string) => T | null,
  entryFormat: string,
): z.ZodType<T[]> {
  const entrySchema = z.string().transform((entry, context) => {
    const value = parseEntry(entry);
    if (value === null) context.addIssue(`expected ${entryFormat}, received "${entry}"`);
    return value ?? z.NEVER;
  });
  return z
    .string()
    .default('')
    .transform((text) =>
      text
        .split(',')
        .map((entry) => entry.trim())
        .filter(Boolean),
    )
    .pipe(z.array(entrySchema));
}

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  ARCGIS_CLIENT_ID: z.string().optional(),
  ARCGIS_ENTERPRISE_PORTALS: createListSchema(parseEnterprisePortal, 'portalUrl=clientId'),
  ARCGIS_PRIVATE_HOSTS: createListSchema(parsePrivateHost, 'host or host:port'),
  ARCGIS_DATUM_TRANSFORMATIONS: createListSchema(parseDatumTransformation, 'wkid=wkid'),
  CORS_ORIGINS: createListSchema(parseOrigin, 'an http or https origin'),
  // A crew behind one NAT shares an address, and a package download is thousands of requests.
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(30_000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
});

/** Throws an error that names each missing or invalid variable. A blank variable is unset. */
export function parseServerConfig(environment: Record<string, string | undefined>): ServerConfig {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    ),
  );
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${String(path[0])}: ${message}`,
    );
    throw new Error(problems.join('\n'));
  }

  const variables = result.data;
  if (!variables.ARCGIS_CLIENT_ID && variables.ARCGIS_ENTERPRISE_PORTALS.length === 0) {
    throw new Error('At least one of ARCGIS_CLIENT_ID and ARCGIS_ENTERPRISE_PORTALS must be set');
  }
  return {
    port: variables.PORT,
    onlineClientId: variables.ARCGIS_CLIENT_ID ?? null,
    enterprisePortals: variables.ARCGIS_ENTERPRISE_PORTALS,
    privateHosts: variables.ARCGIS_PRIVATE_HOSTS,
    datumTransformations: new Map(variables.ARCGIS_DATUM_TRANSFORMATIONS),
    corsOrigins: variables.CORS_ORIGINS,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
    layerTimeoutMs: LAYER_TIMEOUT_MS,
  };
}
