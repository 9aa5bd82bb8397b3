// docs/api.md lists these limits.

export const MAX_REQUEST_BODY_BYTES = 16 * 1024;
export const MAX_SEARCH_TEXT_LENGTH = 200;

export const MAX_JSON_REPLY_BYTES = 32 * 1024 * 1024;
export const MAX_IMAGE_REPLY_BYTES = 4 * 1024 * 1024;
export const MAX_REDIRECT_COUNT = 3;
export const MAX_CONNECTIONS_PER_HOST = 48;
/** Lower than the host limit, so that one stalled service leaves connections for the others. */
export const MAX_CONCURRENT_REQUESTS_PER_SERVICE = 16;

export const MAX_LAYER_COUNT = 1000;
export const MAX_GROUP_DEPTH = 16;
export const MAX_PAGE_SIZE = 2000;
export const MAX_PAGE_COUNT = 1000;

/** The app stops waiting after 15 s; the backend answers before that and names the cause. */
export const REQUEST_TIMEOUT_MS = 12_000;
export const LAYER_TIMEOUT_MS = 5000;

export const CACHE_TTL_MS = 30_000;
export const MAX_CACHE_BYTES = 64 * 1024 * 1024;
export const MAX_CACHE_ENTRY_COUNT = 10_000;
