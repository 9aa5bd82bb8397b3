import { z } from 'zod';

/** Selects the portal on every route. When it is absent, the backend uses its default portal. */
export const PORTAL_URL_HEADER = 'X-Portal-Url';

export const authConfigSchema = z.object({
  /** The canonical portal URL, to be sent in `X-Portal-Url` from then on. */
  portalUrl: z.string(),
  clientId: z.string(),
  authorizationEndpoint: z.string(),
});
export type AuthConfig = z.infer<typeof authConfigSchema>;

/** Body of `POST /auth/token`. */
export const codeExchangeSchema = z.object({
  code: z.string().min(1),
  codeVerifier: z.string().min(1),
  redirectUri: z.string().min(1),
});
export type CodeExchange = z.infer<typeof codeExchangeSchema>;

/** Body of `POST /auth/refresh` and `POST /auth/revoke`. */
export const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1) });

/** Reply of `POST /auth/refresh`. */
export const tokenSetSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresAt: z.iso.datetime(),
});
export type TokenSet = z.infer<typeof tokenSetSchema>;

/** Reply of `POST /auth/token`. */
export const signInReplySchema = tokenSetSchema.extend({
  userId: z.string(),
  username: z.string(),
  /** Identical for one user however the organisation URL was typed, so it can key storage. */
  portalUrl: z.string(),
});
export type SignInReply = z.infer<typeof signInReplySchema>;
