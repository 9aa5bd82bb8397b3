import createLimiter from 'p-limit';

import type { TokenSet } from '@/contract/auth';
import type { Account } from '@/domain/session/account';
import type { Database } from '@/lib/database/database';
import type { SecureStorage } from '@/services/secureStorage/secureStorage';

/** One key per token, because some iOS releases refuse values over 2 KB. */
const TOKEN_KEYS = ['refreshToken', 'accessToken', 'expiresAt'] as const;

interface SessionRepository {
  readAccount(): Promise<Account | null>;
  saveAccount(account: Account): Promise<void>;
  deleteAccount(): Promise<void>;
  readTokens(): Promise<TokenSet | null>;
  saveTokens(tokens: TokenSet): Promise<void>;
  deleteTokens(): Promise<void>;
}

export function createSessionRepository(
  database: Database,
  secureStorage: SecureStorage,
): SessionRepository {
  // A refresh that is still saving must not interleave with the deletion at sign-out.
  const enqueue = createLimiter(1);

  return {
    async readAccount() {
      const [row] = await database.selectRows<Omit<Account, 'isDemo'> & { isDemo: number }>(
        'SELECT portal_url AS portalUrl, user_id AS userId, username, is_demo AS isDemo FROM session',
      );
      return row ? { ...row, isDemo: row.isDemo === 1 } : null;
    },
    saveAccount: ({ portalUrl, userId, username, isDemo }) =>
      database.runStatement(
        'INSERT OR REPLACE INTO session (id, portal_url, user_id, username, is_demo) VALUES (1, ?, ?, ?, ?)',
        [portalUrl, userId, username, Number(isDemo)],
      ),
    deleteAccount: () => database.runStatement('DELETE FROM session'),
    readTokens: () =>
      enqueue(async () => {
        const [refreshToken, accessToken, expiresAt] = await Promise.all(
          TOKEN_KEYS.map((key) => secureStorage.getItem(key)),
        );
        const isComplete = refreshToken && accessToken && expiresAt;
        return isComplete ? { refreshToken, accessToken, expiresAt } : null;
      }),
    saveTokens: (tokens) =>
      enqueue(async () => {
        for (const key of TOKEN_KEYS) await secureStorage.setItem(key, tokens[key]);
      }),
    deleteTokens: () =>
      enqueue(async () => {
        for (const key of TOKEN_KEYS) await secureStorage.deleteItem(key);
      }),
  };
}
