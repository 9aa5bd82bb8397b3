/** In density-independent pixels, like every `Px` value of the scene and the map. */
export interface ViewSize {
  widthPx: number;
  heightPx: number;
}

/** Measured from the top left corner of the view. */
export interface ScreenPoint {
  xPx: number;
  yPx: number;
}

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}
