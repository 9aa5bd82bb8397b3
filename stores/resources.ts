import type { QueryClient } from '@tanstack/react-query';

import type { Account } from '@/domain/session/account';
import type { ApiClient } from '@/lib/api/apiClient';
import type { Database } from '@/lib/database/database';
import type { Services } from '@/services/services';

import type { DeviceStore } from './deviceStore';
import type { FeedbackStore } from './feedbackStore';
import type { SettingsStore } from './settingsStore';

/** What every store may use for as long as the app runs. */
export interface AppResources {
  services: Services;
  deviceDatabase: Database;
  deviceStore: DeviceStore;
  feedbackStore: FeedbackStore;
  settingsStore: SettingsStore;
  /** Aborts when the app unmounts. Stores release their timers and subscriptions on it. */
  signal: AbortSignal;
}

/** What belongs to one account, or to the demo, from sign-in to sign-out. */
export interface AccountResources {
  account: Account;
  /** Null in the demo, which makes no requests. */
  api: ApiClient | null;
  database: Database;
  /** The account's directory, relative to the documents directory. */
  directoryPath: string;
  queryClient: QueryClient;
  /** Does nothing after sign-out. */
  showError(error: unknown): void;
  /** Aborts at sign-out, before the database closes. */
  signal: AbortSignal;
}
