import type { Layer } from '@/contract/layers';
import type { DownloadError } from '@/domain/offline/offlinePackage';
import { hasErrorCode, type ApiErrorCode } from '@/lib/api/apiError';

/** These come from the layer's own service. Any other error would stop the next layer too. */
const SERVICE_ERROR_CODES: ApiErrorCode[] = [
  'upstreamFailed',
  'upstreamTimeout',
  'notFound',
  'blockedHost',
  'limitExceeded',
];

/** A failure that concerns one layer of a package. */
export class LayerError extends Error {
  readonly layerId: string;
  readonly layerName: string;

  constructor({ id, name }: Layer, cause: unknown) {
    super(`The layer "${name}" failed: ${String(cause)}`);
    this.name = 'LayerError';
    this.layerId = id;
    this.layerName = name;
    this.cause = cause;
  }
}

export function unwrapLayerError(error: unknown): DownloadError {
  if (!(error instanceof LayerError)) return { error, layerName: null };
  const { cause, layerId, layerName } = error;
  const isExcludable = hasErrorCode(cause, ...SERVICE_ERROR_CODES);
  return { error: cause, layerName, ...(isExcludable && { excludableLayerId: layerId }) };
}
