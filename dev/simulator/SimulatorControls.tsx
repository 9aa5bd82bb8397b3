import { useEffect, type CSSProperties, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { COLORS, MAX_FONT_SCALE } from '@/constants/theme';

import { startKeyboardMovement } from './movement';
import type { SimulatorState, SimulatorStore } from './simulatorStore';

interface SimulatorSwitch {
  label: string;
  isOn(state: SimulatorState): boolean;
  getChanges(isOn: boolean, state: SimulatorState): Partial<SimulatorState>;
}

function createSwitch<Key extends keyof SimulatorState>(
  label: string,
  key: Key,
  onValue: SimulatorState[Key],
  offValue: SimulatorState[Key],
): SimulatorSwitch {
  return {
    label,
    isOn: (state) => state[key] === onValue,
    getChanges: (isOn) => ({ [key]: isOn ? onValue : offValue }),
  };
}

const SWITCHES: SimulatorSwitch[] = [
  createSwitch('Network', 'isOnline', true, false),
  createSwitch('Bluetooth', 'isBluetoothOn', true, false),
  createSwitch('Receiver switched on', 'isReceiverOn', true, false),
  createSwitch('Receiver RTK fixed', 'receiverFixQuality', 'rtkFixed', 'rtkFloat'),
  createSwitch('Phone has a fix', 'hasDeviceFix', true, false),
  createSwitch('Phone accuracy 9 m', 'deviceAccuracyM', 9, 3),
  createSwitch('Phone position 1.5 m off', 'deviceErrorEastM', 1.5, 0),
  createSwitch('Compass 8° off', 'headingErrorDeg', 8, 0),
  createSwitch('Compass uncalibrated', 'headingAccDeg', 35, 10),
  createSwitch('Mail account', 'hasMailAccount', true, false),
  createSwitch('Largest text', 'fontScale', MAX_FONT_SCALE, 1),
  ...(['camera', 'location', 'bluetooth'] as const).map((name): SimulatorSwitch => ({
    label: `Permission: ${name}`,
    isOn: ({ permissions }) => permissions[name] === 'granted',
    getChanges: (isOn, { permissions }) => ({
      permissions: { ...permissions, [name]: isOn ? 'granted' : 'denied' },
    }),
  })),
];

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  top: 0,
  left: '50%',
  transform: 'translateX(-50%)',
  padding: '0 10px',
  borderRadius: '0 0 10px 10px',
  background: COLORS.overlay,
  color: COLORS['on-overlay'],
  font: '12px/1.4 system-ui, sans-serif',
  whiteSpace: 'nowrap',
};

export function SimulatorControls({
  simulator,
}: {
  simulator: SimulatorStore;
}): ReactElement | null {
  const state = useStore(simulator);
  useEffect(() => startKeyboardMovement(simulator), [simulator]);

  if (!state.areControlsVisible) return null;
  return (
    <details style={PANEL_STYLE}>
      <summary style={{ cursor: 'pointer' }}>Simulator · WASD walks, arrows look</summary>
      {SWITCHES.map(({ label, isOn, getChanges }) => (
        <label key={label} style={{ display: 'flex', gap: 8, padding: '5px 0' }}>
          <input
            type="checkbox"
            checked={isOn(state)}
            onChange={({ target }) => simulator.setState(getChanges(target.checked, state))}
          />
          {label}
        </label>
      ))}
    </details>
  );
}
