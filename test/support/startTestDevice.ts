import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { FakePortal } from '@/dev/portal/startFakePortal';
import { startLocalBackend } from '@/dev/startLocalBackend';

import {
  createFakeServices,
  type DeviceDirectories,
  type FakeServices,
} from '../fakes/createFakeServices';
import { startFaultProxy, type FaultProxy } from './startFaultProxy';

/** A phone with a fresh install, connected through `proxy` to the real backend and a fake portal. */
export interface TestDevice {
  services: FakeServices;
  directories: DeviceDirectories;
  portal: FakePortal;
  proxy: FaultProxy;
  setAirplaneMode(isOn: boolean): void;
  close(): Promise<void>;
}

export async function startTestDevice(): Promise<TestDevice> {
  const backend = await startLocalBackend();
  const proxy = await startFaultProxy(backend.backendUrl);
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'undersight-'));
  const directories = {
    databases: path.join(rootDirectory, 'databases'),
    documents: path.join(rootDirectory, 'documents'),
    cache: path.join(rootDirectory, 'cache'),
  };
  Object.values(directories).forEach((directory) => mkdirSync(directory));
  const services = createFakeServices(proxy.url, backend.portal, directories);

  return {
    services,
    directories,
    portal: backend.portal,
    proxy,
    setAirplaneMode(isOn) {
      proxy.setFaultSelector(isOn ? () => 'disconnect' : null);
      services.network.setOnline(!isOn);
    },
    async close() {
      services.database.closeConnections();
      await proxy.close();
      await backend.close();
      rmSync(rootDirectory, { recursive: true, force: true });
    },
  };
}
