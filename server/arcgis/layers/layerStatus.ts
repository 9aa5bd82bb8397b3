import type { ErrorCode } from '@/contract/errors';
import type { Layer } from '@/contract/layers';

import { HttpError } from '../../httpError';

export type UnsupportedReason = 'tiles' | 'imagery' | 'layerType';
type LayerStatus = Pick<Layer, 'status' | 'statusReason'>;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, LayerStatus>> = {
  noAccess: { status: 'noAccess', statusReason: null },
  blockedHost: { status: 'failed', statusReason: 'blockedHost' },
  upstreamTimeout: { status: 'failed', statusReason: 'timeout' },
  notFound: { status: 'failed', statusReason: 'notFound' },
};

export class UnsupportedLayerError extends HttpError {
  readonly reason: UnsupportedReason;

  constructor(reason: UnsupportedReason) {
    super('unsupportedLayer', `The layer has no features that can be drawn (${reason})`);
    this.reason = reason;
  }
}

export function convertErrorToStatus(error: unknown): LayerStatus {
  if (error instanceof UnsupportedLayerError)
    return { status: 'unsupported', statusReason: error.reason };
  const status = error instanceof HttpError ? STATUS_BY_ERROR_CODE[error.code] : undefined;
  return status ?? { status: 'failed', statusReason: 'serviceError' };
}
