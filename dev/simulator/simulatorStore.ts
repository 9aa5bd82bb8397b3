import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLon } from '@/domain/geodesy/localFrame';
import type { FixQuality } from '@/domain/positioning/positionFix';
import type { PermissionName, PermissionStatus } from '@/services/permissions/permissionService';

/** The simulated phone. `lat`, `lon` and the angles are its true pose. */
export interface SimulatorState extends LatLon {
  backendUrl: string;
  headingDeg: number;
  pitchDeg: number;
  /** Whose DeviceMotion convention the motion stand-in uses. */
  sensorPlatform: 'ios' | 'android';
  screenRotationDeg: number;
  hasMotionSensors: boolean;
  /** Added to the true heading in what the sensors report. */
  headingErrorDeg: number;
  headingAccDeg: number | null;
  hasDeviceFix: boolean;
  deviceAccuracyM: number;
  /** Added to the true position in what the device location reports. */
  deviceErrorEastM: number;
  isBluetoothOn: boolean;
  isReceiverOn: boolean;
  isReceiverSilent: boolean;
  receiverFixQuality: FixQuality;
  isOnline: boolean;
  hasMailAccount: boolean;
  freeBytes: number;
  permissions: Record<PermissionName, PermissionStatus>;
  fontScale: number;
  areControlsVisible: boolean;
}

export type SimulatorStore = StoreApi<SimulatorState>;

declare global {
  /** Set by a browser test before the page loads. */
  var simulatorOverrides: Partial<SimulatorState> | undefined;
  /** Lets a browser test change the simulation while the app runs. */
  var simulatorStore: SimulatorStore;
}

type StartState = Pick<SimulatorState, 'backendUrl' | 'lat' | 'lon' | 'headingDeg'>;

export function createSimulatorStore(startState: StartState): SimulatorStore {
  return createStore<SimulatorState>(() => ({
    pitchDeg: -16,
    sensorPlatform: 'ios',
    screenRotationDeg: 0,
    hasMotionSensors: true,
    headingErrorDeg: 0,
    headingAccDeg: 10,
    hasDeviceFix: true,
    deviceAccuracyM: 3,
    deviceErrorEastM: 0,
    isBluetoothOn: true,
    isReceiverOn: true,
    isReceiverSilent: false,
    receiverFixQuality: 'rtkFixed',
    isOnline: true,
    hasMailAccount: true,
    freeBytes: 8e9,
    permissions: { camera: 'granted', location: 'granted', bluetooth: 'granted' },
    fontScale: 1,
    areControlsVisible: true,
    ...startState,
    ...globalThis.simulatorOverrides,
  }));
}
