/**
 * Moves the overlay east, north and up, and turns it clockwise (seen from above) about the user.
 * It is applied to the pose: the camera moves by the opposite shift and its heading decreases
 * by `rotDeg`.
 */
export interface Nudge {
  dEastM: number;
  dNorthM: number;
  dUpM: number;
  rotDeg: number;
}

export const ZERO_NUDGE: Nudge = { dEastM: 0, dNorthM: 0, dUpM: 0, rotDeg: 0 };
