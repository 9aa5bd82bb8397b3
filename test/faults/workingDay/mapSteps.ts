import { buildNearbyExtent } from '@/test/support/mapFixture';

import { openCheckedView } from './checkedView';
import { STREET_LENGTH_M } from './portalModel';
import type { ActiveAccount, Simulation, Step } from './simulation';

// No step here waits for its requests, so loads, downloads and deletions overlap.

export function listViewSteps(simulation: Simulation, { user, scope }: ActiveAccount): Step[] {
  const { random, portalModel, views } = simulation;
  const view = random.selectItem(views);
  const centerM = random.drawInteger(0, STREET_LENGTH_M);

  function openView() {
    const kind = views.some((other) => other.kind === 'AR') ? '2D' : 'AR';
    const ownMap = portalModel.maps.find(({ owner }) => owner === user);
    const map = ownMap && random.drawBoolean(0.8) ? ownMap : random.selectItem(portalModel.maps);
    const violations = simulation.viewViolations;
    views.push(openCheckedView(scope.maps, { map, kind, initialCenterM: centerM, violations }));
    return `open ${kind} of the map of ${map.owner} at ${centerM} m`;
  }

  function moveView() {
    view.moveView(centerM);
    return `move ${view.kind} to ${centerM} m`;
  }

  function refreshView() {
    void view.store.getState().refresh();
    return `refresh ${view.kind}`;
  }

  function closeView() {
    views.splice(views.indexOf(view), 1);
    view.closeView();
    return `close ${view.kind}`;
  }

  function openLibrary() {
    void Promise.allSettled([scope.maps.fetchLibraryPage('street', null)]);
    return 'open the library';
  }

  return [
    { weight: [20, 5, 0][views.length], runStep: openView },
    { weight: view ? 16 : 0, runStep: moveView },
    { weight: view ? 4 : 0, runStep: refreshView },
    { weight: view ? 3 : 0, runStep: closeView },
    { weight: 1, runStep: openLibrary },
  ];
}

export function listPackageSteps(simulation: Simulation, account: ActiveAccount): Step[] {
  const { random, portalModel } = simulation;
  const map = portalModel.maps.find(({ owner }) => owner === account.user);
  const actions = account.scope.maps.packageStore.getState();
  const packageIds = actions.packages.map(({ id }) => id);
  const packageId = random.selectItem(packageIds);

  function startDownload() {
    const centerM = random.drawInteger(0, STREET_LENGTH_M);
    void Promise.allSettled([actions.startDownload(map!.id, buildNearbyExtent(centerM))]);
    return `download the area at ${centerM} m`;
  }

  function changePackage(action: 'updatePackage' | 'retryDownload' | 'cancelDownload') {
    void actions[action](packageId);
    return `${action} ${packageId}`;
  }

  function deletePackage() {
    account.discardedPackageIds.add(packageId);
    void actions.deletePackage(packageId);
    return `deletePackage ${packageId}`;
  }

  function deleteAllOfflineData() {
    packageIds.forEach((id) => account.discardedPackageIds.add(id));
    void Promise.allSettled([actions.deleteAllOfflineData()]);
    return 'delete all offline data';
  }

  return [
    { weight: map && packageIds.length < 2 ? 8 : 0, runStep: startDownload },
    { weight: packageId ? 5 : 0, runStep: () => changePackage('updatePackage') },
    { weight: packageId ? 2 : 0, runStep: () => changePackage('retryDownload') },
    { weight: packageId ? 2 : 0, runStep: () => changePackage('cancelDownload') },
    { weight: packageId ? 2 : 0, runStep: deletePackage },
    { weight: 1, runStep: deleteAllOfflineData },
  ];
}
