import type { TokenSet } from '@/contract/auth';

import { ApiError, hasErrorCode } from './apiError';

export interface TokenProvider {
  getAccessToken(): Promise<string>;
  /** Returns a newer token than `rejectedToken`. Concurrent callers share one refresh. */
  replaceAccessToken(rejectedToken: string): Promise<string>;
}

interface TokenProviderOptions {
  readTokens(): Promise<TokenSet | null>;
  refreshTokens(refreshToken: string): Promise<TokenSet>;
  /** Called only when the tokens are gone or rejected, never after a read or network failure. */
  onSessionExpired(): void;
}

export function createTokenProvider(options: TokenProviderOptions): TokenProvider {
  let cachedTokens: TokenSet | null = null;
  let pendingRefresh: Promise<string> | null = null;

  async function getTokens(): Promise<TokenSet> {
    cachedTokens ??= await options.readTokens();
    if (cachedTokens) return cachedTokens;
    options.onSessionExpired();
    throw new ApiError('refreshRejected', 'The secure storage holds no tokens');
  }

  async function refreshAccessToken(refreshToken: string): Promise<string> {
    try {
      cachedTokens = await options.refreshTokens(refreshToken);
      return cachedTokens.accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'refreshRejected')) options.onSessionExpired();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    getAccessToken: async () => (await getTokens()).accessToken,
    async replaceAccessToken(rejectedToken) {
      const { accessToken, refreshToken } = await getTokens();
      if (accessToken !== rejectedToken) return accessToken;
      pendingRefresh ??= refreshAccessToken(refreshToken);
      return pendingRefresh;
    },
  };
}
