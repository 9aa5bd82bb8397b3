import { openAppScope, type AppScope } from '@/stores/appScope';
import type { AccountScope } from '@/stores/session/accountScope';
import { createKillSwitch, type KillSwitch } from '@/test/support/createKillSwitch';
import type { TestDevice } from '@/test/support/startTestDevice';

import type { CheckedView } from './checkedView';
import { startNetworkScheduler, type NetworkScheduler } from './networkScheduler';
import { createPortalModel, PORTAL_USERS, type PortalModel } from './portalModel';
import { createRandomSource, type RandomSource } from './randomSource';
import { createReportModel, type ReportModel } from './reportModel';

export const USERS = [...PORTAL_USERS, 'demo'] as const;
export type User = (typeof USERS)[number];

/** What one user must find on the device. */
export interface AccountModel {
  reportModel: ReportModel;
  /** The packages that have had a complete copy. */
  completedPackageIds: Set<number>;
  /** The packages that the user has asked to delete, with or without success. */
  discardedPackageIds: Set<number>;
}

interface AppProcess {
  app: AppScope;
  killSwitch: KillSwitch;
}

/** The real app on its device, and the model that it is compared with. */
export interface Simulation extends AppProcess {
  device: TestDevice;
  random: RandomSource;
  network: NetworkScheduler;
  portalModel: PortalModel;
  accountModels: Record<User, AccountModel>;
  /** Who may be signed in. Null stands for the Sign-in screen. */
  allowedUsers: (User | null)[];
  isRefreshTokenRevoked: boolean;
  views: CheckedView[];
  viewViolations: Set<string>;
}

export interface ActiveAccount extends AccountModel {
  user: User;
  scope: AccountScope;
}

/** One thing that a user, the portal or the device can do next. */
export interface Step {
  /** The relative frequency. 0 means that the step is not possible now. */
  weight: number;
  /** Returns a description for the log. It may leave requests pending. */
  runStep(): string | Promise<string>;
}

async function startApp(device: TestDevice): Promise<AppProcess> {
  const killSwitch = createKillSwitch(device.services);
  return { killSwitch, app: await openAppScope(killSwitch.services) };
}

function createAccountModel(): AccountModel {
  return {
    reportModel: createReportModel(),
    completedPackageIds: new Set(),
    discardedPackageIds: new Set(),
  };
}

export async function startSimulation(device: TestDevice, seed: number): Promise<Simulation> {
  const random = createRandomSource(seed);
  return {
    ...(await startApp(device)),
    device,
    random,
    network: startNetworkScheduler(device, random),
    portalModel: createPortalModel(device, random),
    accountModels: {
      crew: createAccountModel(),
      inspector: createAccountModel(),
      demo: createAccountModel(),
    },
    allowedUsers: [null],
    isRefreshTokenRevoked: false,
    views: [],
    viewViolations: new Set(),
  };
}

export function getActiveAccount({ app, accountModels }: Simulation): ActiveAccount | null {
  const { session } = app.sessionStore.getState();
  if (session.status !== 'signedIn') return null;
  const { isDemo, username } = session.scope.account;
  const user = isDemo ? 'demo' : (username as User);
  return { ...accountModels[user], user, scope: session.scope };
}

export function closeViews({ views }: Simulation): void {
  views.splice(0).forEach((view) => view.closeView());
}

/** Ends the app without letting it write anything more. `close` then only stops its timers. */
export async function killApp(simulation: Simulation): Promise<void> {
  simulation.killSwitch.killAfter(0);
  simulation.device.services.database.closeConnections();
  closeViews(simulation);
  await simulation.app.close();
  simulation.network.dropRequests();
}

export async function restartApp(simulation: Simulation): Promise<void> {
  await killApp(simulation);
  Object.assign(simulation, await startApp(simulation.device));
}

/** Runs the network until `task` settles. Returns null if the app was killed before that. */
export async function completeTask<Result>(
  { network, killSwitch }: Simulation,
  task: Promise<Result>,
): Promise<PromiseSettledResult<Result> | null> {
  let outcome: PromiseSettledResult<Result> | null = null;
  void Promise.allSettled([task]).then(([result]) => (outcome = result));
  await network.runEvents(() => !outcome && !killSwitch.hasKilled());
  if (killSwitch.hasKilled()) return null;
  if (!outcome) throw new Error('The task has not settled although no request is pending');
  return outcome;
}
