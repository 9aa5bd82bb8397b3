// docs/api.md lists these limits.

export const MAX_REQUEST_BODY_BYTES = 16 * 1024;
export const MAX_SEARCH_TEXT_LENGTH = 200;

export const MAX_JSON_REPLY_BYTES = 32 * 1024 * 1024;
export const MAX_IMAGE_REPLY_BYTES = 4 * 1024 * 1024;
export const MAX_REDIRECT_COUNT = 3;
export const MAX_CONNECTIONS_PER_HOST = 256;
/** These two apply to each client request. They differ so that a stalled service blocks no other. */
export const MAX_CONCURRENT_REQUESTS_PER_HOST = 32;
export const MAX_CONCURRENT_REQUESTS_PER_SERVICE = 16;

export const MAX_LAYER_COUNT = 1000;
export const MAX_GROUP_DEPTH = 16;
export const MAX_PAGE_SIZE = 2000;
export const MAX_PAGE_COUNT = 1000;
/** Holes times outer vertices of one feature. Assigning more holes would block the process. */
export const MAX_HOLE_EDGE_TEST_COUNT = 100_000_000;

/** The app stops waiting after 15 s; the backend answers before that and names the cause. */
export const REQUEST_TIMEOUT_MS = 12_000;
export const LAYER_TIMEOUT_MS = 5000;

export const CACHE_TTL_MS = 30_000;
export const MAX_CACHE_BYTES = 64 * 1024 * 1024;
