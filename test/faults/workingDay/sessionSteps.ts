import { closeViews, completeTask, type Simulation, type Step, type User } from './simulation';

export async function signIn(simulation: Simulation, user: User): Promise<string> {
  const session = simulation.app.sessionStore.getState();
  closeViews(simulation);
  if (user !== 'demo') simulation.device.services.browserSignIn.username = user;
  const task = user === 'demo' ? session.startDemo() : session.signIn('');
  const outcome = await completeTask(simulation, task);
  if (outcome?.status === 'fulfilled') {
    simulation.allowedUsers = [user];
    simulation.isRefreshTokenRevoked = false;
  } else {
    simulation.allowedUsers.push(...(outcome ? [null] : [null, user]));
  }
  return `sign in as ${user}: ${outcome?.status ?? 'killed'}`;
}

export async function signOut(simulation: Simulation): Promise<string> {
  const outcome = await completeTask(simulation, simulation.app.sessionStore.getState().signOut());
  // React unmounts the screens only after the session has ended.
  closeViews(simulation);
  // Even a sign-out that reports an error shows Sign-in, and the user hands the device on.
  simulation.allowedUsers = outcome ? [null] : [...simulation.allowedUsers, null];
  return `sign out: ${outcome?.status ?? 'killed'}`;
}

export function listSessionSteps(simulation: Simulation): Step[] {
  const { session, restoreSession } = simulation.app.sessionStore.getState();
  const user = simulation.random.selectItem<User>(['crew', 'crew', 'crew', 'inspector', 'demo']);

  async function retryStorage() {
    await completeTask(simulation, restoreSession());
    return 'retry opening the storage';
  }

  switch (session.status) {
    case 'signedOut':
      return [{ weight: 60, runStep: () => signIn(simulation, user) }];
    case 'storageFailed':
      return [
        { weight: 20, runStep: retryStorage },
        { weight: 10, runStep: () => signOut(simulation) },
      ];
    case 'signedIn':
      return [
        { weight: session.scope.account.isDemo ? 20 : 3, runStep: () => signOut(simulation) },
        // A slow sign-in can finish after the user has started another session.
        { weight: 1, runStep: () => signIn(simulation, user) },
      ];
  }
}
