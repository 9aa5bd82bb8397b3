import { startTestDevice } from '@/test/support/startTestDevice';

import { checkInvariants } from './checkInvariants';
import { checkRecovery } from './checkRecovery';
import { listDeviceSteps, listPortalSteps } from './faultSteps';
import { listPackageSteps, listViewSteps } from './mapSteps';
import { listReportSteps } from './reportSteps';
import { listSessionSteps } from './sessionSteps';
import {
  getActiveAccount,
  killApp,
  restartApp,
  startSimulation,
  type Simulation,
  type Step,
} from './simulation';

const STEP_COUNT = 48;
const STEP_DURATION_MS = 10 * 60_000;
const KILL_PROBABILITY = 0.08;

function selectStep(simulation: Simulation): Step {
  const account = getActiveAccount(simulation);
  const steps = [listSessionSteps, listDeviceSteps, listPortalSteps].flatMap((listSteps) =>
    listSteps(simulation),
  );
  for (const listSteps of [listViewSteps, listPackageSteps, listReportSteps]) {
    if (account) steps.push(...listSteps(simulation, account));
  }
  return simulation.random.selectItem(steps.flatMap((step) => Array(step.weight).fill(step)));
}

/** Runs one step and some of the pending network events. It may kill the app in between. */
async function runRandomStep(simulation: Simulation, log: string[]): Promise<void> {
  const { random, killSwitch, network } = simulation;
  const isKillPlanned = random.drawBoolean(KILL_PROBABILITY);
  const operationCount = random.drawInteger(0, random.selectItem([3, 10, 40]));
  const maxEventCount = random.selectItem([0, 2, 5, 12, Infinity]);
  if (isKillPlanned) killSwitch.killAfter(operationCount);

  log.push(await selectStep(simulation).runStep());
  let eventCount = 0;
  await network.runEvents(() => !killSwitch.hasKilled() && eventCount++ < maxEventCount);
  if (!network.isIdle()) log.push('  requests stay pending');

  if (!isKillPlanned) return;
  log.push(killSwitch.hasKilled() ? `  kill after ${operationCount} operations` : '  kill');
  await restartApp(simulation);
  await network.runEvents(() => false);
}

/** Plays the day that `seed` determines on a new device. A failure lists the seed and the steps. */
export async function runWorkingDay(seed: number): Promise<void> {
  const device = await startTestDevice();
  const simulation = await startSimulation(device, seed);
  const log: string[] = [];
  try {
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      simulation.portalModel.recordDeviceTime();
      device.services.clock.advanceTime(STEP_DURATION_MS);
      await runRandomStep(simulation, log);
      await checkInvariants(simulation);
    }
    log.push('clear all faults, refresh, and sign in as each user');
    await checkRecovery(simulation);
  } catch (cause) {
    const heading = `Replay with FAULT_SEED=${seed} FAULT_DAY_COUNT=1. The steps were:`;
    throw new Error([heading, ...log].join('\n'), { cause });
  } finally {
    await killApp(simulation);
    simulation.network.close();
    await device.close();
  }
}
