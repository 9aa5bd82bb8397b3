import type { CodeExchange } from '@/contract/auth';
import type { Feature } from '@/contract/features';

import { DISTRICT_CENTER } from './content/district';
import { inferLayer, type LayerInput } from './content/inferLayer';
import { createItemId, type PortalLayer, type PortalMap } from './content/portalMap';
import type { LoggedRequest, PortalState } from './portalState';
import type { LayerFailure, LayerFault } from './routes/layerFaults';
import { APP_SCHEME } from './routes/oauthRoutes';
import type { TestUsername } from './testAccounts';
import { computeCodeChallenge, createSecret } from './tokenRegistry';

export interface WebMapInput {
  title: string;
  /** In drawing order. Properties that a layer omits are inferred from its features. */
  layers: LayerInput[];
  /** Defaults to `crew`. */
  sharedWith?: TestUsername;
  modifiedAt?: Date;
}

/**
 * Controls for tests. A `layerName` selects the layer of that name in every map. A layer has one
 * fault at a time, and `skippedQueryCount` queries succeed before it takes effect.
 */
export interface PortalControls {
  /** The latest requests since the start or the last `reset`, oldest first. */
  requests: readonly LoggedRequest[];
  /** Returns what the app holds after a completed browser login. */
  issueAuthorizationCode(username: TestUsername): CodeExchange;
  expireAccessTokens(): void;
  revokeRefreshTokens(): void;
  failLayer(layerName: string, failure?: LayerFailure, skippedQueryCount?: number): void;
  delayLayer(layerName: string, delayMs: number): void;
  /** Leaves the layer's queries unanswered until `restoreLayer`. */
  holdLayer(layerName: string, skippedQueryCount?: number): void;
  /** Answers both the layer's definition and its queries with error 403. */
  denyLayer(layerName: string): void;
  restoreLayer(layerName: string): void;
  /** Replaces the layer's features, and sets its last edit date. */
  editLayer(layerName: string, edit: (features: Feature[]) => Feature[], editedAt?: Date): void;
  touchMap(title: string, modifiedAt?: Date): void;
  getMapId(title: string): string;
  /** Adds a web map, or replaces the one with the same title, and returns its id. */
  publishWebMap(input: WebMapInput): string;
  /** Restores the maps, and clears the faults and the request log. Tokens stay valid. */
  reset(): void;
}

const DEFAULT_MODIFIED_AT = new Date('2026-09-01T12:00:00Z');

function createHoldFault(skippedQueryCount: number): LayerFault {
  let release = (): void => {};
  const released = new Promise<void>((resolve) => {
    release = resolve;
  });
  return { type: 'hold', released, release, skippedQueryCount };
}

export function createPortalControls(state: PortalState): PortalControls {
  const initialMaps = state.maps;

  function requireLayer(layerName: string): void {
    const exists = state.maps.some(({ layers }) => layers.some(({ name }) => name === layerName));
    if (!exists) throw new RangeError(`No map has a layer named "${layerName}"`);
  }

  function getMapId(title: string): string {
    const map = state.maps.find((candidate) => candidate.title === title);
    if (!map) throw new RangeError(`No map has the title "${title}"`);
    return map.id;
  }

  function restoreLayer(layerName: string): void {
    const fault = state.faultsByLayerName.get(layerName);
    state.faultsByLayerName.delete(layerName);
    if (fault?.type === 'hold') fault.release();
  }

  function setFault(layerName: string, fault: LayerFault): void {
    requireLayer(layerName);
    restoreLayer(layerName);
    state.faultsByLayerName.set(layerName, fault);
  }

  return {
    requests: state.requests,
    issueAuthorizationCode(username) {
      const redirectUri = `${APP_SCHEME}//auth`;
      const codeVerifier = createSecret();
      const codeChallenge = computeCodeChallenge(codeVerifier);
      const code = state.tokens.issueCode({ username, redirectUri, codeChallenge });
      return { code, codeVerifier, redirectUri };
    },
    expireAccessTokens: () => state.tokens.revokeTokensOfKind('access', 'server'),
    revokeRefreshTokens: () => state.tokens.revokeTokensOfKind('refresh'),
    failLayer: (layerName, failure = 'serviceError', skippedQueryCount = 0) =>
      setFault(layerName, { type: 'fail', failure, skippedQueryCount }),
    delayLayer: (layerName, delayMs) => setFault(layerName, { type: 'delay', delayMs }),
    holdLayer: (layerName, skippedQueryCount = 0) =>
      setFault(layerName, createHoldFault(skippedQueryCount)),
    denyLayer: (layerName) => setFault(layerName, { type: 'deny' }),
    restoreLayer,
    editLayer(layerName, edit, editedAt = new Date()) {
      requireLayer(layerName);
      const lastEditedAt = editedAt.toISOString();
      const applyEdit = (layer: PortalLayer): PortalLayer =>
        layer.name === layerName
          ? { ...layer, features: edit([...layer.features]), lastEditedAt }
          : layer;
      state.maps = state.maps.map((map) => ({ ...map, layers: map.layers.map(applyEdit) }));
    },
    touchMap(title, modifiedAt = new Date()) {
      const mapId = getMapId(title);
      const modifiedAtMs = modifiedAt.getTime();
      state.maps = state.maps.map((map) => (map.id === mapId ? { ...map, modifiedAtMs } : map));
    },
    getMapId,
    publishWebMap({ title, layers, sharedWith = 'crew', modifiedAt = DEFAULT_MODIFIED_AT }) {
      const map: PortalMap = {
        id: createItemId(title),
        title,
        sharedWith,
        modifiedAtMs: modifiedAt.getTime(),
        layers: layers.map(inferLayer),
        thumbnailView: { ...DISTRICT_CENTER, heightM: 60 },
      };
      state.maps = [...state.maps.filter(({ id }) => id !== map.id), map];
      return map.id;
    },
    reset() {
      [...state.faultsByLayerName.keys()].forEach(restoreLayer);
      state.maps = initialMaps;
      state.requests.length = 0;
    },
  };
}
