import type { AxiosResponse } from 'axios';

import {
  authConfigSchema,
  PORTAL_URL_HEADER,
  signInReplySchema,
  tokenSetSchema,
  type AuthConfig,
  type CodeExchange,
  type SignInReply,
  type TokenSet,
} from '@/contract/auth';
import { parseReply, sendRequest } from '@/lib/api/sendRequest';

interface AuthRepository {
  /** `organizationUrl` is the text that the user typed; blank selects the default portal. */
  fetchAuthConfig(organizationUrl: string): Promise<AuthConfig>;
  exchangeCode(portalUrl: string, exchange: CodeExchange): Promise<SignInReply>;
  refreshTokens(portalUrl: string, refreshToken: string, signal: AbortSignal): Promise<TokenSet>;
  revokeToken(portalUrl: string, refreshToken: string): Promise<void>;
}

/** A header value must be printable ASCII. The backend does the rest of the normalisation. */
function encodeOrganizationUrl(organizationUrl: string): string {
  return organizationUrl.replace(/[\s\u200B-\u200F]/g, '').replace(/[^!-~]+/g, encodeURI);
}

export function createAuthRepository(backendUrl: string): AuthRepository {
  function postAuthRequest(
    url: string,
    portalUrl: string,
    data: object,
    signal?: AbortSignal,
  ): Promise<AxiosResponse<unknown>> {
    const headers = { [PORTAL_URL_HEADER]: portalUrl };
    return sendRequest({ method: 'POST', baseURL: backendUrl, url, headers, data, signal });
  }

  return {
    async fetchAuthConfig(organizationUrl) {
      const portalUrl = encodeOrganizationUrl(organizationUrl);
      const headers = portalUrl ? { [PORTAL_URL_HEADER]: portalUrl } : {};
      const response = await sendRequest({ baseURL: backendUrl, url: '/auth/config', headers });
      return parseReply(response, authConfigSchema);
    },
    async exchangeCode(portalUrl, exchange) {
      const response = await postAuthRequest('/auth/token', portalUrl, exchange);
      return parseReply(response, signInReplySchema);
    },
    async refreshTokens(portalUrl, refreshToken, signal) {
      const response = await postAuthRequest('/auth/refresh', portalUrl, { refreshToken }, signal);
      return parseReply(response, tokenSetSchema);
    },
    async revokeToken(portalUrl, refreshToken) {
      await postAuthRequest('/auth/revoke', portalUrl, { refreshToken });
    },
  };
}
