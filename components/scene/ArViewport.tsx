import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { LayerFeature } from '@/domain/layers/layerData';
import type { ViewSize } from '@/domain/viewport/screenGeometry';
import { useServices } from '@/hooks/useAppScope';
import { useIsScreenVisible } from '@/hooks/useDevice';
import { usePositionTracking } from '@/hooks/usePosition';
import type { ViewInsets } from '@/scene/labels/labelLayout';
import { createLabelTracker } from '@/scene/labels/labelTracker';
import type { AssetLabel } from '@/scene/labels/selectLabels';
import type { SceneContent } from '@/scene/MapScene';
import type { CameraHandle, StillPhoto } from '@/services/camera/cameraService';

import { AssetLabels } from './AssetLabels';
import { CameraFailure } from './CameraFailure';
import { CameraFeed } from './CameraFeed';
import { NearestAssetArrow } from './NearestAssetArrow';
import { SceneSurface, type SceneSurfaceHandle } from './SceneSurface';
import { useArConditions } from './useArConditions';
import { useArFrame } from './useArFrame';
import { useMapScene } from './useMapScene';
import { useViewShift } from './useViewShift';

export interface CapturedFrame {
  photo: StillPhoto;
  /** A temporary PNG that covers the view, which is the centre crop of `photo`. */
  overlayUri: string | null;
  /** The labels that were visible, at their positions in the view. */
  labels: AssetLabel[];
  viewSize: ViewSize;
}

export interface ArViewportHandle {
  captureFrame(options: { withOverlay: boolean }): Promise<CapturedFrame>;
}

interface ArViewportProps extends SceneContent {
  /** Selects the nudge. */
  webMapId?: string;
  /** The edges that the screen's controls cover, which labels and the arrow keep clear of. */
  labelInsets?: Partial<ViewInsets>;
  /** Moves the camera image and the overlay up together, clear of `labelInsets.bottom`. */
  isShifted?: boolean;
  /** Keeps labels from covering what a crosshair aims at. */
  areLabelsHidden?: boolean;
  /** Called for every tap, with no hits when it misses. */
  onPick?(hits: LayerFeature[]): void;
  ref?: Ref<ArViewportHandle>;
}

const LABEL_MARGIN_PX = 6;
/** A gloved finger slides further than a bare one during a tap. */
const MAX_TAP_DISTANCE_PX = 24;

function addLabelMargin(insets: Partial<ViewInsets> = {}): ViewInsets {
  const addMargin = (insetPx = 0): number => insetPx + LABEL_MARGIN_PX;
  return {
    left: addMargin(insets.left),
    top: addMargin(insets.top),
    right: addMargin(insets.right),
    bottom: addMargin(insets.bottom),
  };
}

/** The tracker overwrites each box in every frame. */
function copyVisibleLabels(labels: AssetLabel[]): AssetLabel[] {
  return labels
    .filter(({ box }) => box.isVisible)
    .map(({ box, ...label }) => ({
      ...label,
      box: { ...box, bounds: { ...box.bounds }, anchorPoint: { ...box.anchorPoint } },
    }));
}

/** Fills its parent with the camera and the overlay. Both run only while the screen is visible. */
export function ArViewport({
  webMapId,
  labelInsets,
  isShifted = false,
  areLabelsHidden = false,
  onPick,
  ref,
  ...content
}: ArViewportProps): ReactElement {
  const { system } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const surfaceRef = useRef<SceneSurfaceHandle>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [tracker] = useState(createLabelTracker);
  const isScreenVisible = useIsScreenVisible();
  const screenInsets = addLabelMargin(labelInsets);
  const { shiftStyle, insets, recordTap } = useViewShift(isShifted, screenInsets);
  const scene = useMapScene('ar', content);
  const updateFrame = useArFrame({ scene, tracker, webMapId, layers: content.layers, insets });
  useArConditions(scene);
  usePositionTracking(isScreenVisible);

  useEffect(() => {
    if (isScreenVisible) return system.keepScreenAwake();
  }, [isScreenVisible, system]);

  useImperativeHandle(ref, () => ({
    async captureFrame({ withOverlay }) {
      const camera = cameraRef.current;
      const surface = surfaceRef.current;
      if (!camera || !surface) throw new Error('captureFrame requires a running camera');
      const viewSize = surface.getViewSize();
      const labels = withOverlay ? copyVisibleLabels(tracker.store.getState().labels) : [];
      // Both start in the same frame, so the overlay matches the pose of the photo.
      const [photo, overlayUri] = await Promise.all([
        camera.takePhoto(),
        withOverlay ? surface.takeSnapshot() : null,
      ]);
      return { photo, overlayUri, labels, viewSize };
    },
  }));

  const tapGesture = Gesture.Tap()
    .withTestId('ar-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE_PX)
    .onStart(({ x, y }) => {
      const hits = scene.pickFeatures({ xPx: x, yPx: y });
      if (hits.length > 0) recordTap(y);
      onPick?.(hits);
    });

  return (
    <View className="absolute inset-0 overflow-hidden bg-viewfinder">
      {hasCameraFailed && (
        <CameraFailure insets={screenInsets} onRetry={() => setHasCameraFailed(false)} />
      )}
      {isScreenVisible && !hasCameraFailed && (
        <GestureDetector gesture={tapGesture}>
          <Animated.View collapsable={false} style={[StyleSheet.absoluteFill, shiftStyle]}>
            <CameraFeed cameraRef={cameraRef} onError={() => setHasCameraFailed(true)} />
            <View className="absolute inset-0" style={styles.overlay}>
              <SceneSurface ref={surfaceRef} scene={scene} onFrame={updateFrame} />
              {!areLabelsHidden && <AssetLabels tracker={tracker} />}
              <NearestAssetArrow tracker={tracker} insets={insets} />
            </View>
          </Animated.View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
