import { createHash, randomBytes } from 'node:crypto';

import { ArcgisError } from './routes/arcgisProtocol';
import type { TestUsername } from './testAccounts';

/** A `server` token comes from `generateToken`, and is the only kind that the server accepts. */
export type TokenKind = 'access' | 'refresh' | 'server';

export const TOKEN_LIFETIMES_S = { access: 1800, server: 1800, refresh: 14 * 86_400 };

interface Authorization {
  username: TestUsername;
  redirectUri: string;
  codeChallenge: string;
}

interface TokenRecord {
  kind: TokenKind;
  username: TestUsername;
  expiresAtMs: number;
}

export function createSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function computeCodeChallenge(codeVerifier: string): string {
  return createHash('sha256').update(codeVerifier).digest('base64url');
}

export class TokenRegistry {
  private readonly authorizations = new Map<string, Authorization>();
  private readonly records = new Map<string, TokenRecord>();

  issueCode(authorization: Authorization): string {
    const code = createSecret();
    this.authorizations.set(code, authorization);
    return code;
  }

  /** A code works once, whether or not the exchange succeeds. */
  redeemCode(code: string, redirectUri: string, codeVerifier: string): TestUsername | null {
    const authorization = this.authorizations.get(code);
    this.authorizations.delete(code);
    const isValid =
      authorization?.redirectUri === redirectUri &&
      authorization.codeChallenge === computeCodeChallenge(codeVerifier);
    return isValid ? authorization.username : null;
  }

  issueToken(kind: TokenKind, username: TestUsername): string {
    const token = createSecret();
    const expiresAtMs = Date.now() + TOKEN_LIFETIMES_S[kind] * 1000;
    this.records.set(token, { kind, username, expiresAtMs });
    return token;
  }

  /** Returns the token's user, or throws ArcGIS error 499 or 498. */
  authenticate(kind: TokenKind, token: string | undefined): TestUsername {
    if (!token) throw new ArcgisError(499, 'Token Required', { messageCode: 'GWM_0003' });
    const record = this.records.get(token);
    if (record?.kind === kind && record.expiresAtMs > Date.now()) return record.username;
    throw new ArcgisError(498, 'Invalid token.');
  }

  revokeToken(token: string): void {
    this.records.delete(token);
  }

  revokeTokensOfKind(...kinds: TokenKind[]): void {
    for (const [token, { kind }] of this.records) {
      if (kinds.includes(kind)) this.revokeToken(token);
    }
  }
}
