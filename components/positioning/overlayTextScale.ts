/** Larger text in these controls would cover the ground that the user is aligning. */
export const MAX_OVERLAY_TEXT_SCALE = 1.25;
