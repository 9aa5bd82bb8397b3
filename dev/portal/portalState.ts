import type { PortalMap } from './content/portalMap';
import type { LayerFault } from './routes/layerFaults';
import type { TokenRegistry } from './tokenRegistry';

export const CLIENT_ID = 'undersight-dev';
export const PORTAL_PATH = '/portal';
export const SERVER_PATH = '/server';

export interface LoggedRequest {
  method: string;
  path: string;
  parameters: Record<string, string>;
  token: string | undefined;
}

/** What the routes share, and what the test controls change. */
export interface PortalState {
  origin: string;
  tokens: TokenRegistry;
  /** Maps are replaced and never mutated, because every portal in a process shares the samples. */
  maps: readonly PortalMap[];
  faultsByLayerName: Map<string, LayerFault>;
  requests: LoggedRequest[];
}
