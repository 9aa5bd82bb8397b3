import { Router, type Request } from 'express';
import { z } from 'zod';

import { CLIENT_ID, type PortalState } from '../portalState';
import { TEST_ACCOUNTS, TEST_PASSWORD } from '../testAccounts';
import { TOKEN_LIFETIMES_S } from '../tokenRegistry';
import { ArcgisError, createJsonHandler, parseParameters } from './arcgisProtocol';
import { renderLoginPage } from './loginPage';

export const APP_SCHEME = 'undersight:';

const clientSchema = z.object({ client_id: z.literal(CLIENT_ID) });

const authorizationSchema = clientSchema.extend({
  response_type: z.literal('code'),
  redirect_uri: z.url(),
  state: z.string().min(1),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});
type AuthorizationRequest = z.infer<typeof authorizationSchema>;

const credentialsSchema = z.object({
  username: z.string().trim().toLowerCase(),
  password: z.string(),
});

const grantSchema = z.discriminatedUnion('grant_type', [
  clientSchema.extend({
    grant_type: z.literal('authorization_code'),
    code: z.string(),
    code_verifier: z.string(),
    redirect_uri: z.string(),
  }),
  clientSchema.extend({ grant_type: z.literal('refresh_token'), refresh_token: z.string() }),
]);

const revocationSchema = clientSchema.extend({ auth_token: z.string() });

/** The registered redirect URIs are the app's scheme and the browser preview on this machine. */
function parseAuthorization(request: Request, { origin }: PortalState): AuthorizationRequest {
  const authorization = parseParameters(request, authorizationSchema);
  const { protocol, hostname } = new URL(authorization.redirect_uri);
  const previewHosts = ['localhost', '127.0.0.1', new URL(origin).hostname];
  const isPreview = protocol === 'http:' && previewHosts.includes(hostname);
  if (protocol !== APP_SCHEME && !isPreview) throw new ArcgisError(400, 'Invalid redirect_uri');
  return authorization;
}

function createRedirectUrl(
  authorization: AuthorizationRequest,
  result: { code: string } | { error: string },
): string {
  const url = new URL(authorization.redirect_uri);
  for (const [name, value] of Object.entries({ ...result, state: authorization.state })) {
    url.searchParams.set(name, value);
  }
  return url.href;
}

function grantTokens(request: Request, { tokens }: PortalState): object {
  const grant = parseParameters(request, grantSchema);
  const username =
    grant.grant_type === 'refresh_token'
      ? tokens.authenticate('refresh', grant.refresh_token)
      : tokens.redeemCode(grant.code, grant.redirect_uri, grant.code_verifier);
  if (!username) {
    const message = 'Invalid code, code_verifier or redirect_uri';
    throw new ArcgisError(400, message, { error: 'invalid_request' });
  }
  const accessGrant = {
    access_token: tokens.issueToken('access', username),
    expires_in: TOKEN_LIFETIMES_S.access,
    username,
    ssl: false,
  };
  if (grant.grant_type === 'refresh_token') return accessGrant;
  return {
    ...accessGrant,
    refresh_token: tokens.issueToken('refresh', username),
    refresh_token_expires_in: TOKEN_LIFETIMES_S.refresh,
  };
}

/** Serves `sharing/rest/oauth2`. */
export function createOauthRoutes(state: PortalState): Router {
  const router = Router();

  router.get('/authorize', (request, response) => {
    const authorization = parseAuthorization(request, state);
    response.send(renderLoginPage(createRedirectUrl(authorization, { error: 'access_denied' })));
  });

  router.post('/authorize', (request, response) => {
    const authorization = parseAuthorization(request, state);
    const { username, password } = parseParameters(request, credentialsSchema);
    const account = Object.values(TEST_ACCOUNTS).find((entry) => entry.username === username);
    if (!account || password !== TEST_PASSWORD) {
      const cancelUrl = createRedirectUrl(authorization, { error: 'access_denied' });
      response.send(renderLoginPage(cancelUrl, username));
      return;
    }
    const code = state.tokens.issueCode({
      username: account.username,
      redirectUri: authorization.redirect_uri,
      codeChallenge: authorization.code_challenge,
    });
    response.redirect(createRedirectUrl(authorization, { code }));
  });

  router.post(
    '/token',
    createJsonHandler((request) => grantTokens(request, state)),
  );

  router.post(
    '/revokeToken',
    createJsonHandler((request) => {
      state.tokens.revokeToken(parseParameters(request, revocationSchema).auth_token);
      return { success: true };
    }),
  );

  return router;
}
