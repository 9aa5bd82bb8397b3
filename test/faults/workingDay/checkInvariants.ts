import { classifyStorageError } from '@/lib/database/storageErrors';

import { checkPackages } from './checkPackages';
import { closeViews, getActiveAccount, type ActiveAccount, type Simulation } from './simulation';

function checkSession(simulation: Simulation): void {
  const { session } = simulation.app.sessionStore.getState();
  if (session.status === 'storageFailed') {
    expect(classifyStorageError(session.error)).toBe('diskFull');
    return;
  }
  const user = getActiveAccount(simulation)?.user ?? null;
  const allowedUsers = [...simulation.allowedUsers];
  if (simulation.isRefreshTokenRevoked) allowedUsers.push(null);
  // The demo is open to everyone, so it may return when a full disk kept the app from leaving it.
  if (allowedUsers.includes(null)) allowedUsers.push('demo');
  expect(allowedUsers).toContain(user);
  simulation.allowedUsers = [user];
  const storedTokenNames = [...simulation.device.services.secureStorage.items.keys()];
  if (user === null) expect(storedTokenNames).toEqual([]);
}

function checkForeignViews({ views }: Simulation, { user }: ActiveAccount): void {
  const foreignLayerNames = views
    .filter(({ map }) => map.owner !== user)
    .flatMap(({ store }) => store.getState().layers.map(({ layer }) => layer.name));
  expect(foreignLayerNames).toEqual([]);
}

/** With no request pending, nothing may still show progress. */
function checkLiveness({ views, app }: Simulation, { scope }: ActiveAccount): void {
  const viewStates = views.map(({ store }) => store.getState());
  const statuses = [
    ...viewStates.flatMap(({ layers }) => layers.map(({ state }) => state.status)),
    ...viewStates.filter(({ isRefreshing }) => isRefreshing).map(() => 'refreshing'),
    ...scope.maps.packageStore.getState().packages.map(({ status }) => status),
  ];
  const pendingStatuses = ['loading', 'refreshing', 'downloading'];
  if (app.deviceStore.getState().isOnline) pendingStatuses.push('queued');
  expect(statuses.filter((status) => pendingStatuses.includes(status))).toEqual([]);
}

export async function checkInvariants(simulation: Simulation): Promise<void> {
  expect([...simulation.viewViolations]).toEqual([]);
  checkSession(simulation);
  const account = getActiveAccount(simulation);
  // An expired session closes its screens.
  if (!account) return closeViews(simulation);
  checkForeignViews(simulation, account);
  if (simulation.network.isIdle()) checkLiveness(simulation, account);
  await checkPackages(simulation, account);
  await account.reportModel.checkReports(account.scope.reports);
}
