import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { BrowserSignIn } from './browserSignIn';

/** Two weeks, so that a patrol can still refresh after days without a network. */
const REFRESH_TOKEN_LIFETIME_MINUTES = 20160;

function createRedirectUri(): string {
  return makeRedirectUri({ native: 'undersight://auth' });
}

export function createExpoBrowserSignIn(): BrowserSignIn {
  return {
    keepsCookies: Platform.OS === 'android',
    async requestAuthorizationCode({ clientId, authorizationEndpoint }) {
      const redirectUri = createRedirectUri();
      const request = new AuthRequest({
        clientId,
        redirectUri,
        usePKCE: true,
        // On a shared tablet, the portal's cookie would sign the next user in as the previous one.
        extraParams: { expiration: String(REFRESH_TOKEN_LIFETIME_MINUTES), force_login: 'true' },
      });
      // Only iOS has ephemeral sessions, which also drop an identity provider's cookie.
      const result = await request.promptAsync(
        { authorizationEndpoint },
        { preferEphemeralSession: true },
      );

      if (result.type !== 'success' && result.type !== 'error') return null;
      const { code, error } = result.params;
      // The Cancel button of the ArcGIS login page redirects with this error.
      if (error === 'access_denied') return null;
      if (result.error) throw result.error;
      if (!code || !request.codeVerifier) throw new Error('The redirect has no authorization code');
      return { code, codeVerifier: request.codeVerifier, redirectUri };
    },
    async endBrowserSession({ clientId, authorizationEndpoint }) {
      const redirectUri = createRedirectUri();
      // Esri's own apps use `oauth2/signout`, but the REST reference does not document it.
      const query = new URLSearchParams({ client_id: clientId, redirect_uri: redirectUri });
      const { href } = new URL(`signout?${query}`, authorizationEndpoint);
      await openAuthSessionAsync(href, redirectUri);
    },
  };
}
