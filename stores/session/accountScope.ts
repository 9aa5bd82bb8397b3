import type { Account } from '@/domain/session/account';
import type { ApiClient } from '@/lib/api/apiClient';
import { ACCOUNT_MIGRATIONS } from '@/lib/database/migrations';
import { openDatabase } from '@/lib/database/openDatabase';
import { createQueryClient } from '@/lib/queryClient';
import type { SystemService } from '@/services/system/systemService';

import { createMapScope, type MapScope } from '../maps/mapScope';
import { createAlignmentStore, type AlignmentStore } from '../positioning/alignmentStore';
import { createReportScope, type ReportScope } from '../reports/reportScope';
import type { AccountResources, AppResources } from '../resources';

export interface AccountScope extends AccountResources {
  alignmentStore: AlignmentStore;
  maps: MapScope;
  reports: ReportScope;
  /** Cancels the account's requests, empties its query cache and closes its database. */
  close(): Promise<void>;
}

/** 96 bits of the digest: collisions are out of reach, and the file name stays short. */
const STORAGE_DIGEST_LENGTH = 24;

async function getStorageName(system: SystemService, account: Account): Promise<string> {
  if (account.isDemo) return 'demo';
  const digest = await system.computeDigest(JSON.stringify([account.portalUrl, account.userId]));
  return `account-${digest.slice(0, STORAGE_DIGEST_LENGTH)}`;
}

/** Opens the database, directory and caches that belong to `account` alone. */
export async function openAccountScope(
  app: AppResources,
  account: Account,
  createApi: (sessionSignal: AbortSignal) => ApiClient,
): Promise<AccountScope> {
  const { services, feedbackStore } = app;
  const storageName = await getStorageName(services.system, account);
  const controller = new AbortController();
  const resources: AccountResources = {
    account,
    api: account.isDemo ? null : createApi(controller.signal),
    database: await openDatabase(services.database, `${storageName}.db`, ACCOUNT_MIGRATIONS),
    directoryPath: storageName,
    queryClient: createQueryClient(showError),
    showError,
    signal: controller.signal,
  };

  function showError(error: unknown): void {
    if (!controller.signal.aborted) feedbackStore.getState().showError(error);
  }

  async function close(): Promise<void> {
    controller.abort();
    await resources.database.close();
    resources.queryClient.clear();
  }

  try {
    return {
      ...resources,
      alignmentStore: await createAlignmentStore(resources),
      maps: await createMapScope(app, resources),
      reports: await createReportScope(app, resources),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
