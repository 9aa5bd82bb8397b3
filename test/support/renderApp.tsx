import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
  type RenderOptions,
} from '@testing-library/react-native';

import { App } from '@/app/App';

import { registerCleanup } from './cleanup';
import type { TestDevice } from './startTestDevice';

/** Long enough for the app's stores to close, which takes only promise continuations. */
const SHUTDOWN_DELAY_MS = 20;

export interface RenderedApp {
  device: TestDevice;
  user: ReturnType<typeof userEvent.setup>;
  /** Closes the app and starts it again on the same device. */
  restart(): Promise<void>;
}

/** Starts the whole App on `device` and waits for its first screen. */
export async function renderApp(device: TestDevice, options?: RenderOptions): Promise<RenderedApp> {
  async function startApp() {
    const { unmount } = render(<App services={device.services} />, options);
    await waitFor(() => expect(screen.toJSON()).not.toBeNull());
    return unmount;
  }

  let unmountApp = await startApp();

  async function stopApp() {
    unmountApp();
    await act(() => new Promise((resolve) => setTimeout(resolve, SHUTDOWN_DELAY_MS)));
  }

  registerCleanup(stopApp);
  return {
    device,
    user: userEvent.setup(),
    async restart() {
      await stopApp();
      unmountApp = await startApp();
    },
  };
}
