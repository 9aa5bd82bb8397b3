import { ApiError } from './api/apiError';
import { classifyStorageError } from './database/storageErrors';
import { i18n } from './i18n/i18n';

/** Returns one sentence for the user that names the cause of `error`. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t(`errors.storage.${classifyStorageError(error)}`);
  switch (error.code) {
    case 'insecurePortal':
    case 'unknownPortal':
    case 'signInRejected':
    case 'unreachable':
    case 'invalidReply':
    case 'noAccess':
    case 'notFound':
    case 'rateLimited':
    case 'limitExceeded':
      return i18n.t(`errors.api.${error.code}`);
    case 'timeout':
    case 'upstreamTimeout':
      return i18n.t('errors.api.timeout');
    default:
      return i18n.t('errors.api.server');
  }
}
