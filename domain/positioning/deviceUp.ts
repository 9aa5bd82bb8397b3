import type { DeviceAttitude } from './cameraAttitude';

/** A unit vector: x points to the right edge, y to the top edge and z out of the screen. */
export interface DeviceDirection {
  x: number;
  y: number;
  z: number;
}

/** Returns the direction opposite to gravity. */
export function computeDeviceUp({ beta, gamma }: DeviceAttitude['rotation']): DeviceDirection {
  return {
    x: -Math.cos(beta) * Math.sin(gamma),
    y: Math.sin(beta),
    z: Math.cos(beta) * Math.cos(gamma),
  };
}
