import { parseServerConfig } from '@/server/config';
import { createApp } from '@/server/createApp';

import { startFakePortal, type FakePortal } from './portal/startFakePortal';
import { startHttpServer } from './startHttpServer';

export interface LocalBackendOptions {
  /** Both ports default to an ephemeral one. */
  portalPort?: number;
  backendPort?: number;
  /** The address to listen on and to put in URLs. A phone needs this computer's LAN address. */
  host?: string;
  corsOrigins?: string[];
  /** A directory of GeoJSON files to publish as one more web map. */
  dataDirectory?: string;
}

export interface LocalBackend {
  backendUrl: string;
  portalUrl: string;
  portal: FakePortal;
  /** Stops both servers and drops their open connections. */
  close(): Promise<void>;
}

/** Starts the fake portal, and the real backend configured with it. */
export async function startLocalBackend({
  portalPort,
  backendPort,
  host,
  corsOrigins = [],
  dataDirectory,
}: LocalBackendOptions = {}): Promise<LocalBackend> {
  const portal = await startFakePortal({ port: portalPort, host, dataDirectory });
  const config = parseServerConfig({
    ARCGIS_ENTERPRISE_PORTALS: `${portal.portalUrl}=${portal.clientId}`,
    CORS_ORIGINS: corsOrigins.join(','),
    LOG_LEVEL: 'silent',
    // Benchmarks and simulated working days send far more requests than any crew.
    RATE_LIMIT_PER_MINUTE: String(Number.MAX_SAFE_INTEGER),
  });
  const backend = await startHttpServer(createApp(config), { port: backendPort, host }).catch(
    async (error: unknown) => {
      await portal.close();
      throw error;
    },
  );

  return {
    backendUrl: backend.origin,
    portalUrl: portal.portalUrl,
    portal,
    async close() {
      await Promise.all([backend.close(), portal.close()]);
    },
  };
}
