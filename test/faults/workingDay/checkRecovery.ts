import { openCheckedView } from './checkedView';
import { checkInvariants } from './checkInvariants';
import { listPackageViolations } from './checkPackages';
import { clearFaults } from './faultSteps';
import { STREET_LENGTH_M, type PublishedMap } from './portalModel';
import { signIn, signOut } from './sessionSteps';
import { getActiveAccount, USERS, type ActiveAccount, type Simulation } from './simulation';

/** After Retry and Refresh, the screens and every `ready` package hold the portal's current data. */
async function checkMapRecovery(
  simulation: Simulation,
  { scope }: ActiveAccount,
  map: PublishedMap,
) {
  const { network, views, viewViolations: violations } = simulation;
  const { packageStore } = scope.maps;
  if (!views.some((view) => view.map === map)) {
    const initialCenterM = STREET_LENGTH_M / 2;
    views.push(openCheckedView(scope.maps, { map, kind: '2D', initialCenterM, violations }));
  }
  for (const { id } of packageStore.getState().packages) {
    await packageStore.getState().retryDownload(id);
  }
  for (const { store, listDifferences } of views.filter((view) => view.map === map)) {
    void store.getState().refresh();
    await network.runEvents();
    const statuses = store.getState().layers.map(({ state }) => state.status);
    expect(statuses).toEqual(['complete', 'complete']);
    expect(listDifferences()).toEqual([]);
  }
  for (const offlinePackage of packageStore.getState().packages) {
    if (offlinePackage.status === 'stale') continue;
    expect(offlinePackage).toMatchObject({ status: 'ready', copy: { deniedLayerNames: [] } });
    expect(await listPackageViolations(scope, map, offlinePackage, null)).toEqual([]);
  }
}

/** Ends every fault, and checks that the app recovers and that each user still finds their data. */
export async function checkRecovery(simulation: Simulation): Promise<void> {
  clearFaults(simulation);
  await simulation.network.runEvents();
  await checkInvariants(simulation);
  const account = getActiveAccount(simulation);
  const map = simulation.portalModel.maps.find(({ owner }) => owner === account?.user);
  if (account && map && !simulation.isRefreshTokenRevoked) {
    await checkMapRecovery(simulation, account, map);
    await checkInvariants(simulation);
  }
  for (const user of USERS.filter((other) => other !== account?.user)) {
    await signOut(simulation);
    await signIn(simulation, user);
    expect(getActiveAccount(simulation)?.user).toBe(user);
    await checkInvariants(simulation);
  }
}
