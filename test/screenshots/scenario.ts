import type { Preview, PreviewOptions } from '../support/openPreview';

export interface ScenarioContext extends Preview {
  /** Records the current state under `stateName`, at every screen size. */
  captureState(stateName: string, waitUntilReady?: () => Promise<unknown>): Promise<void>;
}

/** One run of the app from a fresh install. Each file in `scenarios/` exports them as `scenarios`. */
export interface Scenario {
  name: string;
  options?: PreviewOptions;
  run(context: ScenarioContext): Promise<void>;
}
