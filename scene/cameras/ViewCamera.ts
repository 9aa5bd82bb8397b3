import { Camera, Quaternion, Ray, Vector2, Vector3 } from 'three';

import { normalizeSignedDeg, RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';
import { createLocalFrame, type LocalFrame } from '@/domain/geodesy/localFrame';
import type { ScreenPoint, ViewSize } from '@/domain/viewport/screenGeometry';

import {
  RANGE_FADE_END_RATIO,
  UNLIMITED_RANGE_M,
  type CameraLens,
  type SceneCamera,
} from './sceneCamera';

/** Within this distance of the origin, float32 resolves 0.06 mm. */
const MAX_ORIGIN_DISTANCE_M = 500;
/** A map that is zoomed out needs less precision, and pans further in each frame. */
const MAX_ORIGIN_DISTANCE_PX = 2000;
const NEAR_DISTANCE_M = 0.05;
const FAR_DISTANCE_M = 100_000;

/** A smaller movement or rotation shifts the image by about a tenth of a pixel or less. */
const MIN_MOVEMENT_M = 0.0002;
const MIN_ROTATION_RAD = 0.0001;

const UP_AXIS = new Vector3(0, 0, 1);
const anchorEnu = { eastM: 0, northM: 0, upM: 0 };
const scratchVector = new Vector3();
const scratchRotation = new Quaternion();
const convergence = new Quaternion();

/**
 * A perspective or orthographic camera in the scene's local frame (x east, y north, z up), which
 * it moves along as it travels. Its per-frame methods do not allocate.
 */
export class ViewCamera extends Camera {
  /** Null until the first `moveTo`. */
  frame: LocalFrame | null = null;
  readonly anchorPosition = new Vector2();
  readonly viewSizePx = new Vector2();
  /** The size of a pixel in metres is `x + y × depth`, for either lens. */
  readonly pixelScale = new Vector2();
  rangeM = UNLIMITED_RANGE_M;

  constructor() {
    super();
    this.matrixWorldAutoUpdate = false;
  }

  /** Returns whether the image changes. */
  moveTo(camera: SceneCamera, viewSize: ViewSize): boolean {
    const { anchor, offset, orientation, rangeM = UNLIMITED_RANGE_M } = camera;
    const hasLensChanged = this.setLens(camera.lens, viewSize);
    const hasRangeChanged = rangeM !== this.rangeM;
    this.rangeM = rangeM;
    const previousFrame = this.frame;
    const frame = this.projectAnchor(camera);
    const { eastM, northM } = anchorEnu;
    scratchVector.set(eastM + offset.eastM, northM + offset.northM, offset.upM);

    // Meridians converge, so north at the anchor is not the frame's north.
    const deltaLonRad = normalizeSignedDeg(anchor.lon - frame.origin.lon) * RADIANS_PER_DEGREE;
    convergence.setFromAxisAngle(UP_AXIS, deltaLonRad * Math.sin(anchor.lat * RADIANS_PER_DEGREE));
    scratchRotation.set(orientation.x, orientation.y, orientation.z, orientation.w);
    scratchRotation.premultiply(convergence).normalize();

    const hasMoved =
      frame !== previousFrame ||
      scratchVector.distanceTo(this.position) > MIN_MOVEMENT_M ||
      scratchRotation.angleTo(this.quaternion) > MIN_ROTATION_RAD;
    if (!hasMoved) return hasLensChanged || hasRangeChanged;

    this.anchorPosition.set(eastM, northM);
    this.position.copy(scratchVector);
    this.quaternion.copy(scratchRotation);
    this.matrixWorld.compose(this.position, this.quaternion, this.scale);
    this.matrixWorldInverse.copy(this.matrixWorld).invert();
    return true;
  }

  /** The counterpart of `getRangeFade` in the shaders. */
  isFadedOut({ x, y }: Vector3): boolean {
    const distanceM = Math.hypot(x - this.anchorPosition.x, y - this.anchorPosition.y);
    return distanceM >= RANGE_FADE_END_RATIO * this.rangeM;
  }

  /** Returns 0 or less for a point that is behind the eye. */
  getMetersPerPx(point: Vector3): number {
    const viewZ = scratchVector.copy(point).applyMatrix4(this.matrixWorldInverse).z;
    return this.pixelScale.x - this.pixelScale.y * viewZ;
  }

  /** Returns false, and leaves `target` unchanged, for a point that is behind the eye. */
  projectToScreen(point: Vector3, target: ScreenPoint): boolean {
    const { x, y, z } = scratchVector.copy(point).applyMatrix4(this.matrixWorldInverse);
    const metersPerPx = this.pixelScale.x - this.pixelScale.y * z;
    if (metersPerPx <= 0) return false;
    target.xPx = this.viewSizePx.x / 2 + x / metersPerPx;
    target.yPx = this.viewSizePx.y / 2 - y / metersPerPx;
    return true;
  }

  createRay({ xPx, yPx }: ScreenPoint): Ray {
    const rightPx = xPx - this.viewSizePx.x / 2;
    const upPx = this.viewSizePx.y / 2 - yPx;
    const origin = new Vector3(rightPx, upPx, 0).multiplyScalar(this.pixelScale.x);
    const direction = new Vector3(rightPx, upPx, 0).multiplyScalar(this.pixelScale.y).setZ(-1);
    return new Ray(origin, direction).applyMatrix4(this.matrixWorld);
  }

  /** Writes `anchorEnu`, after moving the origin to the anchor if it is too far away. */
  private projectAnchor({ anchor }: SceneCamera): LocalFrame {
    if (this.frame) {
      this.frame.writeEnu(anchor.lat, anchor.lon, 0, anchorEnu);
      const { eastM, northM, upM } = anchorEnu;
      const limitM = Math.max(MAX_ORIGIN_DISTANCE_M, MAX_ORIGIN_DISTANCE_PX * this.pixelScale.x);
      if (scratchVector.set(eastM, northM, upM).length() <= limitM) return this.frame;
    }
    this.frame = createLocalFrame({ lat: anchor.lat, lon: anchor.lon });
    this.frame.writeEnu(anchor.lat, anchor.lon, 0, anchorEnu);
    return this.frame;
  }

  private setLens(lens: CameraLens, { widthPx, heightPx }: ViewSize): boolean {
    const baseScale = lens.type === 'orthographic' ? lens.metersPerPx : 0;
    const depthScale = lens.type === 'perspective' ? 1 / lens.focalLengthPx : 0;
    const { pixelScale, viewSizePx, projectionMatrix } = this;
    const isSameScale = pixelScale.x === baseScale && pixelScale.y === depthScale;
    if (isSameScale && viewSizePx.x === widthPx && viewSizePx.y === heightPx) return false;

    pixelScale.set(baseScale, depthScale);
    viewSizePx.set(widthPx, heightPx);
    const right = ((baseScale + depthScale * NEAR_DISTANCE_M) * widthPx) / 2;
    const top = (right * heightPx) / widthPx;
    if (lens.type === 'perspective') {
      projectionMatrix.makePerspective(-right, right, top, -top, NEAR_DISTANCE_M, FAR_DISTANCE_M);
    } else {
      projectionMatrix.makeOrthographic(-right, right, top, -top, -FAR_DISTANCE_M, FAR_DISTANCE_M);
    }
    return true;
  }
}
