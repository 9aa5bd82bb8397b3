import { normalizeBearingDeg, RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';
import { translatePosition } from '@/domain/geodesy/groundOffsets';
import { clamp } from '@/domain/math/numberRange';
import type { Unsubscribe } from '@/services/subscription';

import type { SimulatorStore } from './simulatorStore';

const STEP_INTERVAL_MS = 33;
const WALK_STEP_M = 0.07;
const TURN_STEP_DEG = 1.5;
const MAX_PITCH_DEG = 85;

/** Walks with W, A, S and D and looks around with the arrow keys while they are held. */
export function startKeyboardMovement(simulator: SimulatorStore): Unsubscribe {
  const pressedCodes = new Set<string>();
  const readAxis = (positiveCode: string, negativeCode: string): number =>
    Number(pressedCodes.has(positiveCode)) - Number(pressedCodes.has(negativeCode));

  function applyStep(): void {
    const forwardM = readAxis('KeyW', 'KeyS') * WALK_STEP_M;
    const rightM = readAxis('KeyD', 'KeyA') * WALK_STEP_M;
    const turnDeg = readAxis('ArrowRight', 'ArrowLeft') * TURN_STEP_DEG;
    const tiltDeg = readAxis('ArrowUp', 'ArrowDown') * TURN_STEP_DEG;
    if (!forwardM && !rightM && !turnDeg && !tiltDeg) return;

    const state = simulator.getState();
    const headingRad = state.headingDeg * RADIANS_PER_DEGREE;
    const eastM = forwardM * Math.sin(headingRad) + rightM * Math.cos(headingRad);
    const northM = forwardM * Math.cos(headingRad) - rightM * Math.sin(headingRad);
    simulator.setState({
      ...(forwardM || rightM ? translatePosition(state, eastM, northM) : null),
      headingDeg: normalizeBearingDeg(state.headingDeg + turnDeg),
      pitchDeg: clamp(state.pitchDeg + tiltDeg, -MAX_PITCH_DEG, MAX_PITCH_DEG),
    });
  }

  const controller = new AbortController();
  const { signal } = controller;
  // Text inputs stop their keydown events, so typing does not move the user.
  addEventListener('keydown', ({ code }) => pressedCodes.add(code), { signal });
  addEventListener('keyup', ({ code }) => pressedCodes.delete(code), { signal });
  addEventListener('blur', () => pressedCodes.clear(), { signal });
  const timer = setInterval(applyStep, STEP_INTERVAL_MS);
  return () => {
    controller.abort();
    clearInterval(timer);
  };
}
