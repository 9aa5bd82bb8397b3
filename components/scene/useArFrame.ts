import type { LayerData } from '@/domain/layers/layerData';
import type { GroundPoint } from '@/domain/positioning/positionFix';
import type { ViewSize } from '@/domain/viewport/screenGeometry';
import { useActiveNudge } from '@/hooks/useAlignment';
import { useAppScope } from '@/hooks/useAppScope';
import { useFontScale } from '@/hooks/useFontScale';
import { useFormatter, useSettings } from '@/hooks/useSettings';
import { formatLabelDepth } from '@/lib/depth/formatLabelDepth';
import { createArCameraReader } from '@/scene/cameras/arCamera';
import type { ViewInsets } from '@/scene/labels/labelLayout';
import type { LabelInputs, LabelTracker } from '@/scene/labels/labelTracker';
import type { MapScene } from '@/scene/MapScene';

interface ArFrameOptions {
  scene: MapScene;
  tracker: LabelTracker;
  webMapId: string | undefined;
  layers: readonly LayerData[];
  insets: ViewInsets;
}

/** Returns the per-frame step that moves the camera and the labels to the phone's pose. */
export function useArFrame(options: ArFrameOptions): (viewSize: ViewSize) => void {
  const { scene, tracker, webMapId, layers, insets } = options;
  const { positioning, services } = useAppScope();
  const settings = useSettings();
  const formatter = useFormatter();
  const readCamera = createArCameraReader(useActiveNudge(webMapId), settings);
  const getGroundPoint = (): GroundPoint | null => positioning.poseStore.getState().groundPoint;
  const labelInputs: LabelInputs = {
    layers,
    insets,
    fontScale: useFontScale(),
    areLabelsVisible: settings.areLabelsVisible,
    getGroundPoint,
    formatDepthAt: (asset, point) => formatLabelDepth(asset, point, getGroundPoint(), formatter),
  };

  return (viewSize) => {
    const camera = readCamera(positioning.readPose(), viewSize);
    scene.setCamera(camera, viewSize);
    tracker.updateLabels(camera && scene.camera, labelInputs, services.clock.getMonotonicMs());
  };
}
