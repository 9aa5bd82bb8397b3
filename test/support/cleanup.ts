const cleanupTasks: (() => unknown)[] = [];

/** Runs `task` after the current test. Tasks run in the reverse order of their registration. */
export function registerCleanup(task: () => unknown): void {
  cleanupTasks.push(task);
}

afterEach(async () => {
  for (const task of cleanupTasks.splice(0).reverse()) await task();
});
