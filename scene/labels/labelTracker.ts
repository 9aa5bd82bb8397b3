import { Vector3 } from 'three';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { computeBearingDeg } from '@/domain/geodesy/angles';
import type { LocalFrame } from '@/domain/geodesy/localFrame';
import type { LayerData, LayerFeature } from '@/domain/layers/layerData';
import type { GroundPoint } from '@/domain/positioning/positionFix';

import type { ViewCamera } from '../cameras/ViewCamera';
import { findLabelCandidates, orderForLabeling, type LabelCandidate } from './labelCandidates';
import { areBoxesColliding, isInsideInsets, moveLabelBox } from './labelLayout';
import { findPointObstacles, listTubeObstacles, type LabelObstacles } from './labelObstacles';
import { selectLabels, type AssetLabel, type LabelOptions } from './selectLabels';

export interface LabelInputs extends LabelOptions {
  layers: readonly LayerData[];
  areLabelsVisible: boolean;
  /** Gives the depth of a tube whose z is an elevation. */
  getGroundPoint(): GroundPoint | null;
}

export interface LabelState {
  labels: AssetLabel[];
  /** The nearest asset, while none of the nearby ones is in view. */
  offscreenAsset: LayerFeature | null;
  /** The direction to `offscreenAsset` on the screen, clockwise from up. */
  arrowAngleDeg: number;
}

export interface LabelTracker {
  /** Changes at most four times a second, and not when a label merely moves. */
  store: StoreApi<LabelState>;
  /** `onMove` runs in each frame, after the labels' boxes were moved. */
  watchMoves(onMove: () => void): () => void;
  /** Call in each frame. `camera` is null while the overlay is hidden. */
  updateLabels(camera: ViewCamera | null, inputs: LabelInputs, nowMs: number): void;
}

/** What was found around `user`, with the inputs that it is valid for. */
interface Search {
  layers: LabelInputs['layers'];
  frame: LocalFrame;
  user: Vector3;
  hasGroundPoint: boolean;
  /** Nearest first. */
  candidates: LabelCandidate[];
  labelOrder: LabelCandidate[];
  obstacles: LabelObstacles;
}

const SELECTION_INTERVAL_MS = 250;
/** Limits how often a label jumps when its only clear placement moves in and out of the view. */
const TUBE_CHECK_INTERVAL_MS = 1000;
/** The search for the nearest features visits every feature, so it waits for this much movement. */
const SEARCH_STEP_M = 1.5;
const NO_INSETS = { left: 0, top: 0, right: 0, bottom: 0 };
const EMPTY_STATE: LabelState = { labels: [], offscreenAsset: null, arrowAngleDeg: 0 };

const scratchVector = new Vector3();
const screenPoint = { xPx: 0, yPx: 0 };

function isInView(point: Vector3, camera: ViewCamera): boolean {
  return (
    camera.projectToScreen(point, screenPoint) && isInsideInsets(screenPoint, camera, NO_INSETS)
  );
}

function isCandidateInView({ anchors, centerDepthM }: LabelCandidate, camera: ViewCamera): boolean {
  return anchors.some(
    ({ position }) =>
      isInView(position, camera) ||
      isInView(scratchVector.copy(position).setZ(-centerDepthM), camera),
  );
}

function computeArrowAngleDeg({ anchors }: LabelCandidate, camera: ViewCamera): number {
  const nearest = anchors.reduce((best, anchor) =>
    anchor.distanceM < best.distanceM ? anchor : best,
  );
  const { x, y } = scratchVector.copy(nearest.position).applyMatrix4(camera.matrixWorldInverse);
  return Math.round(computeBearingDeg(x, y));
}

function areLabelsEqual(first: AssetLabel, second: AssetLabel): boolean {
  const isSameText = first.depthText === second.depthText && first.title === second.title;
  const isSameBox =
    first.box.widthPx === second.box.widthPx &&
    first.box.side === second.box.side &&
    first.box.isBelow === second.box.isBelow;
  return isSameText && isSameBox && first.anchor === second.anchor;
}

/** Between selections, a label that would cover a control or a nearer label is hidden. */
function moveLabels(labels: AssetLabel[], camera: ViewCamera, { insets }: LabelInputs): void {
  for (let index = 0; index < labels.length; index++) {
    const { box, anchor } = labels[index];
    box.isVisible = moveLabelBox(box, anchor.position, camera, insets);
    for (let otherIndex = 0; box.isVisible && otherIndex < index; otherIndex++) {
      box.isVisible = !areBoxesColliding(box, labels[otherIndex].box, 0);
    }
  }
}

function runSearch(frame: LocalFrame, user: Vector3, inputs: LabelInputs): Search {
  const { layers } = inputs;
  const groundPoint = inputs.getGroundPoint();
  const candidates = findLabelCandidates(layers, frame, user, groundPoint);
  const obstacles = {
    tubes: candidates.flatMap((candidate) => listTubeObstacles(candidate, groundPoint)),
    points: findPointObstacles(layers, frame, user),
  };
  return {
    layers,
    frame,
    user,
    hasGroundPoint: groundPoint !== null,
    candidates,
    labelOrder: orderForLabeling(candidates),
    obstacles,
  };
}

function isSearchCurrent(search: Search, user: Vector3, inputs: LabelInputs): boolean {
  return (
    search.layers === inputs.layers &&
    search.hasGroundPoint === (inputs.getGroundPoint() !== null) &&
    search.user.distanceTo(user) <= SEARCH_STEP_M
  );
}

function callListener(listener: () => void): void {
  listener();
}

export function createLabelTracker(): LabelTracker {
  const store = createStore(() => EMPTY_STATE);
  const moveListeners = new Set<() => void>();
  let selectedAtMs = -Infinity;
  let tubesCheckedAtMs = -Infinity;
  let search: Search | null = null;

  function updateSelection(camera: ViewCamera, frame: LocalFrame, inputs: LabelInputs): void {
    const user = new Vector3(camera.anchorPosition.x, camera.anchorPosition.y, 0);
    const currentLabels = store.getState().labels;
    const isSameFrame = search?.frame === frame;
    const isTubeCheckDue =
      search?.layers !== inputs.layers || selectedAtMs - tubesCheckedAtMs >= TUBE_CHECK_INTERVAL_MS;
    if (isTubeCheckDue) tubesCheckedAtMs = selectedAtMs;
    if (!search || !isSameFrame || !isSearchCurrent(search, user, inputs)) {
      search = runSearch(frame, user, inputs);
    }
    const { candidates, labelOrder, obstacles } = search;

    const labels = inputs.areLabelsVisible
      ? selectLabels(
          labelOrder,
          isSameFrame ? currentLabels : [],
          { camera, frame, obstacles, isTubeCheckDue },
          inputs,
        )
      : [];
    const isUnchanged =
      labels.length === currentLabels.length &&
      labels.every((label, index) => areLabelsEqual(label, currentLabels[index]));
    const isAnyInView =
      labels.length > 0 || candidates.some((candidate) => isCandidateInView(candidate, camera));
    const offscreenAsset = isAnyInView ? null : (candidates[0] ?? null);
    store.setState({
      labels: isUnchanged ? currentLabels : labels,
      offscreenAsset,
      arrowAngleDeg: offscreenAsset ? computeArrowAngleDeg(offscreenAsset, camera) : 0,
    });
  }

  return {
    store,
    watchMoves(onMove) {
      moveListeners.add(onMove);
      return () => void moveListeners.delete(onMove);
    },
    updateLabels(camera, inputs, nowMs) {
      if (!camera?.frame) {
        store.setState(EMPTY_STATE, true);
        return;
      }
      if (nowMs - selectedAtMs >= SELECTION_INTERVAL_MS) {
        selectedAtMs = nowMs;
        updateSelection(camera, camera.frame, inputs);
      }
      moveLabels(store.getState().labels, camera, inputs);
      moveListeners.forEach(callListener);
    },
  };
}
