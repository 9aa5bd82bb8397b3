import createLimiter from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TokenSet } from '@/contract/auth';
import { DEMO_ACCOUNT, type Account } from '@/domain/session/account';
import { createApiClient, type ApiClient } from '@/lib/api/apiClient';
import { createTokenProvider } from '@/lib/api/tokenProvider';
import { i18n } from '@/lib/i18n/i18n';
import { createAuthRepository } from '@/repositories/authRepository';
import { createSessionRepository } from '@/repositories/sessionRepository';

import type { AppResources } from '../resources';
import { openAccountScope, type AccountScope } from './accountScope';

export type Session =
  | { status: 'signedOut' }
  | { status: 'signedIn'; scope: AccountScope }
  /** The account is signed in, but its database cannot be opened. */
  | { status: 'storageFailed'; error: unknown };

export interface SessionState {
  session: Session;
  restoreSession(): Promise<void>;
  /** Resolves without a change when the user cancels the login or rejects its account. */
  signIn(organizationUrl: string): Promise<void>;
  startDemo(): Promise<void>;
  /** Works offline. The account's reports and packages stay on the device. */
  signOut(): Promise<void>;
  /** Releases the account's resources and keeps the stored session. */
  closeSession(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(app: AppResources): SessionStore {
  const { services, deviceDatabase, feedbackStore } = app;
  const authRepository = createAuthRepository(services.backendUrl);
  const sessionRepository = createSessionRepository(deviceDatabase, services.secureStorage);
  // One account's database must be closed before the next transition opens one.
  const enqueueTransition = createLimiter(1);

  const store = createStore<SessionState>(() => ({
    session: { status: 'signedOut' },
    restoreSession: () => enqueueTransition(restoreSession),
    signIn,
    startDemo: () => enqueueTransition(startSession, DEMO_ACCOUNT, null),
    signOut: () => enqueueTransition(signOut),
    closeSession: () => enqueueTransition(closeSession),
  }));

  function createSessionApi(portalUrl: string, sessionSignal: AbortSignal): ApiClient {
    const { showError } = feedbackStore.getState();
    const tokenProvider = createTokenProvider({
      readTokens: sessionRepository.readTokens,
      async refreshTokens(refreshToken) {
        const tokens = await authRepository.refreshTokens(portalUrl, refreshToken, sessionSignal);
        // The new token works from memory even when the keychain refuses it.
        if (!sessionSignal.aborted) await sessionRepository.saveTokens(tokens).catch(showError);
        return tokens;
      },
      onSessionExpired() {
        enqueueTransition(() => expireSession(sessionSignal)).catch(showError);
      },
    });
    const { backendUrl } = services;
    return createApiClient({ backendUrl, portalUrl, tokenProvider, sessionSignal });
  }

  async function openSession(account: Account): Promise<void> {
    await closeSession();
    try {
      const scope = await openAccountScope(app, account, (sessionSignal) =>
        createSessionApi(account.portalUrl, sessionSignal),
      );
      store.setState({ session: { status: 'signedIn', scope } });
    } catch (error) {
      store.setState({ session: { status: 'storageFailed', error } });
    }
  }

  async function closeSession(): Promise<void> {
    const { session } = store.getState();
    store.setState({ session: { status: 'signedOut' } });
    feedbackStore.getState().clearFeedback();
    if (session.status === 'signedIn') await session.scope.close();
  }

  /** A full disk or a kill can stop a sign-out after the tokens and before the account's row. */
  async function hasSignedOut(account: Account): Promise<boolean> {
    if (account.isDemo) return false;
    // A locked keychain rejects the read, and that must not end the session.
    const [tokens] = await Promise.allSettled([sessionRepository.readTokens()]);
    return tokens.status === 'fulfilled' && tokens.value === null;
  }

  async function restoreSession(): Promise<void> {
    const account = await sessionRepository.readAccount();
    if (account && !(await hasSignedOut(account))) return openSession(account);
    await closeSession();
    // The iOS keychain survives a reinstall, so tokens without a session are a previous user's.
    await Promise.allSettled([sessionRepository.deleteTokens()]);
  }

  /** The order keeps a failure or a kill from pairing one account with the tokens of another. */
  async function startSession(account: Account, tokens: TokenSet | null): Promise<void> {
    await closeSession();
    try {
      await sessionRepository.deleteAccount();
      if (tokens) await sessionRepository.saveTokens(tokens);
      await sessionRepository.saveAccount(account);
    } catch (error) {
      await Promise.allSettled([sessionRepository.deleteTokens()]);
      throw error;
    }
    await openSession(account);
  }

  /** Single sign-on can complete a login as the previous user without showing any form. */
  async function confirmIdentity(username: string): Promise<boolean> {
    if (!services.browserSignIn.keepsCookies) return true;
    return feedbackStore.getState().requestConfirmation({
      title: i18n.t('auth.confirmIdentity.title'),
      message: i18n.t('auth.confirmIdentity.message', { username }),
      confirmLabel: i18n.t('auth.confirmIdentity.confirm'),
      cancelLabel: i18n.t('auth.confirmIdentity.reject'),
    });
  }

  async function signIn(organizationUrl: string): Promise<void> {
    const config = await authRepository.fetchAuthConfig(organizationUrl);
    const exchange = await services.browserSignIn.requestAuthorizationCode(config);
    if (!exchange) return;
    const reply = await authRepository.exchangeCode(config.portalUrl, exchange);
    const { portalUrl, userId, username, ...tokens } = reply;
    if (!(await confirmIdentity(username))) {
      void Promise.allSettled([authRepository.revokeToken(portalUrl, tokens.refreshToken)]);
      return services.browserSignIn.endBrowserSession(config);
    }
    await enqueueTransition(startSession, { portalUrl, userId, username, isDemo: false }, tokens);
  }

  async function startTokenRevocation(): Promise<void> {
    const account = await sessionRepository.readAccount();
    const tokens = await sessionRepository.readTokens();
    if (!account || account.isDemo || !tokens) return;
    // Sign-out does not wait for the portal. A token that is not revoked expires by itself.
    void Promise.allSettled([authRepository.revokeToken(account.portalUrl, tokens.refreshToken)]);
  }

  async function signOut(): Promise<void> {
    await Promise.allSettled([closeSession(), startTokenRevocation()]);
    await Promise.all([
      sessionRepository.deleteTokens(),
      sessionRepository.deleteAccount(),
      services.system.clearImageCache(),
    ]);
  }

  async function expireSession(sessionSignal: AbortSignal): Promise<void> {
    if (sessionSignal.aborted) return;
    await signOut();
    feedbackStore.getState().showToast({ message: i18n.t('auth.sessionExpired'), tone: 'warning' });
  }

  return store;
}
