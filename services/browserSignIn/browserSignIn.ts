import type { AuthConfig, CodeExchange } from '@/contract/auth';

export interface BrowserSignIn {
  /** Runs the portal's PKCE login. Returns null when the user cancels; rejects on an error. */
  requestAuthorizationCode(config: AuthConfig): Promise<CodeExchange | null>;
}
