import type { NetworkFault } from './networkScheduler';
import type { Simulation, Step } from './simulation';

const NETWORK_FAULTS: NetworkFault[] = [
  'timeout',
  'disconnect',
  'truncate',
  'captivePortal',
  'rateLimited',
  'upstreamTimeout',
];
const LAYER_FAILURES = ['serviceError', 'rateLimited', 'html', 'truncatedJson'] as const;
const HOUR_MS = 3_600_000;

export function clearFaults({ device, network, portalModel }: Simulation): void {
  const { database, files, network: connectivity } = device.services;
  database.setDiskFull(false);
  database.setWriteLimit(Infinity);
  files.setDiskFull(false);
  network.setFaults([], 0);
  const layers = portalModel.maps.flatMap((map) => map.layers);
  layers.forEach(({ name }) => device.portal.restoreLayer(name));
  connectivity.setOnline(true);
}

export function listDeviceSteps(simulation: Simulation): Step[] {
  const { random, network } = simulation;
  const { clock, database, files, system, network: connectivity } = simulation.device.services;

  function recoverFromFaults() {
    const probability = random.selectItem([0, 0.1]);
    clearFaults(simulation);
    network.setFaults(NETWORK_FAULTS, probability);
    return `clear the faults, except on the network with probability ${probability}`;
  }

  function degradeNetwork() {
    const faults = random.drawBoolean(0.5) ? NETWORK_FAULTS : [random.selectItem(NETWORK_FAULTS)];
    const probability = random.selectItem([0.15, 0.3, 0.3, 1]);
    network.setFaults(faults, probability);
    return `inject ${faults.join(', ')} with probability ${probability}`;
  }

  async function toggleAirplaneMode() {
    const isOnline = !(await connectivity.isOnline());
    connectivity.setOnline(isOnline);
    return isOnline ? 'go online' : 'go offline';
  }

  function fillDisk() {
    database.setDiskFull(true);
    files.setDiskFull(true);
    return 'fill the disk';
  }

  function limitWrites() {
    const writeCount = random.drawInteger(0, 12);
    database.setWriteLimit(writeCount);
    return `fill the disk completely after ${writeCount} writes`;
  }

  function shiftClock() {
    const offsetHours = random.selectItem([-9000, -24, -2, 2, 24, 9000]);
    simulation.portalModel.recordDeviceTime();
    clock.shiftWallClock(offsetHours * HOUR_MS);
    return `shift the clock by ${offsetHours} h`;
  }

  function switchApps() {
    system.setForeground(false);
    system.setForeground(true);
    return 'leave the app and return';
  }

  return [
    { weight: 14, runStep: recoverFromFaults },
    { weight: 5, runStep: degradeNetwork },
    { weight: 3, runStep: toggleAirplaneMode },
    { weight: 2, runStep: fillDisk },
    { weight: 2, runStep: limitWrites },
    { weight: 2, runStep: shiftClock },
    { weight: 3, runStep: switchApps },
  ];
}

export function listPortalSteps(simulation: Simulation): Step[] {
  const { random, portalModel, allowedUsers } = simulation;
  const { portal } = simulation.device;
  const map = portalModel.maps.find(({ owner }) => allowedUsers.includes(owner));
  const layer = random.selectItem((map ?? portalModel.maps[0]).layers);

  function failLayer() {
    const failure = random.selectItem(LAYER_FAILURES);
    const skippedQueryCount = random.drawInteger(0, 3);
    portal.failLayer(layer.name, failure, skippedQueryCount);
    return `fail ${layer.name} with ${failure} after ${skippedQueryCount} queries`;
  }

  function denyLayer() {
    layer.hasBeenDenied = true;
    portal.denyLayer(layer.name);
    return `deny ${layer.name}`;
  }

  function expireAccessTokens() {
    portal.expireAccessTokens();
    return 'expire the access tokens';
  }

  function revokeAllTokens() {
    portal.expireAccessTokens();
    portal.revokeRefreshTokens();
    simulation.isRefreshTokenRevoked = true;
    return 'revoke all tokens';
  }

  return [
    { weight: map ? 10 : 1, runStep: () => portalModel.editLayer(layer) },
    { weight: 2, runStep: failLayer },
    { weight: 1, runStep: denyLayer },
    { weight: 2, runStep: expireAccessTokens },
    { weight: 1, runStep: revokeAllTokens },
  ];
}
