import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import axios, { CanceledError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Fault } from '@/test/support/startFaultProxy';
import type { TestDevice } from '@/test/support/startTestDevice';

import type { RandomSource } from './randomSource';

export type NetworkFault = Fault | 'timeout';

/** Ends an unanswered request at once. The app's own timeout would take 15 s. */
const SOCKET_TIMEOUT_CONFIG = { timeout: 1, transitional: { clarifyTimeoutError: true } };

/**
 * Each of the app's requests is two events: it reaches the real backend, and its reply reaches the
 * app. Events wait until the test runs them, one at a time and in seeded order, so operations
 * overlap and replies arrive out of order, in the same way on every run of a seed.
 */
export interface NetworkScheduler {
  /** Each later request meets one of `faults` with `probability`. */
  setFaults(faults: NetworkFault[], probability: number): void;
  /** Runs events while there are any and `shouldContinue` returns true. */
  runEvents(shouldContinue?: () => boolean): Promise<void>;
  isIdle(): boolean;
  /** Fails every pending request. */
  dropRequests(): void;
  close(): void;
}

export function startNetworkScheduler(device: TestDevice, random: RandomSource): NetworkScheduler {
  const originalAdapter = axios.defaults.adapter;
  const sendOverHttp = axios.getAdapter('http');
  const pendingRequests = new Set<{ runNextEvent(): Promise<void>; cancelRequest(): void }>();
  let faultProfile = { faults: [] as NetworkFault[], probability: 0 };

  async function selectFault(): Promise<NetworkFault | null> {
    if (!(await device.services.network.isOnline())) return 'disconnect';
    const { faults, probability } = faultProfile;
    return random.drawBoolean(probability) ? random.selectItem(faults) : null;
  }

  async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const fault = await selectFault();
    // Bypassing the proxy saves two TCP connections for each request.
    if (!fault) return sendOverHttp({ ...config, baseURL: device.proxy.backendUrl });
    device.proxy.setFaultSelector(() => (fault === 'timeout' ? new Promise(() => {}) : fault));
    return sendOverHttp(fault === 'timeout' ? { ...config, ...SOCKET_TIMEOUT_CONFIG } : config);
  }

  axios.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      let reply: Promise<AxiosResponse> | null = null;
      const request = {
        async runNextEvent() {
          if (reply) {
            pendingRequests.delete(request);
            resolve(reply);
          } else {
            reply = sendRequest(config);
            await Promise.allSettled([reply]);
          }
        },
        cancelRequest() {
          pendingRequests.delete(request);
          reject(new CanceledError());
        },
      };
      pendingRequests.add(request);
      config.signal?.addEventListener?.('abort', request.cancelRequest);
    });

  return {
    setFaults: (faults, probability) => void (faultProfile = { faults, probability }),
    async runEvents(shouldContinue = () => true) {
      // The fake services answer in microtasks, so only the network can keep an operation waiting.
      await flushMicrotasks();
      while (pendingRequests.size > 0 && shouldContinue()) {
        await random.selectItem([...pendingRequests]).runNextEvent();
        await flushMicrotasks();
      }
    },
    isIdle: () => pendingRequests.size === 0,
    dropRequests: () => pendingRequests.forEach(({ cancelRequest }) => cancelRequest()),
    close: () => void (axios.defaults.adapter = originalAdapter),
  };
}
