import type { AuthConfig, CodeExchange } from '@/contract/auth';

export interface BrowserSignIn {
  /** Whether an identity provider's cookie can complete a login as the previous user. */
  keepsCookies: boolean;
  /** Runs the portal's PKCE login. Returns null when the user cancels; rejects on an error. */
  requestAuthorizationCode(config: AuthConfig): Promise<CodeExchange | null>;
  /** Opens the portal's sign-out page, and resolves when it redirects or the user closes it. */
  endBrowserSession(config: AuthConfig): Promise<void>;
}
