import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Disclaimer } from '@/components/ar/Disclaimer';
import type { Notice } from '@/components/notices/notice';
import { PositionSummary } from '@/components/positioning/PositionSummary';
import { ArViewport, type ArViewportHandle } from '@/components/scene/ArViewport';
import { DarkScreen } from '@/components/ui/DarkScreen';
import { DemoBadge } from '@/components/ui/DemoBadge';
import { PassThroughView } from '@/components/ui/PassThroughView';
import type { LayerData } from '@/domain/layers/layerData';
import type { PhotoOverlay } from '@/domain/reports/report';
import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';
import { usePhotoCount } from '@/hooks/useReports';
import { useSettings } from '@/hooks/useSettings';

import { CameraControls } from './CameraControls';
import { CameraNotices } from './CameraNotices';
import { PhotoCompositionView } from './PhotoCompositionView';
import { usePhotoCapture } from './usePhotoCapture';
import { ViewfinderFrame } from './ViewfinderFrame';

const NO_LAYERS: LayerData[] = [];
/** The `inset-2` around the notices and the disclaimer. */
const MARGIN_PX = 8;
/** The height of a stamp of six lines, as a share of the photo's long side. */
const STAMP_HEIGHT_RATIO = 0.18;

export interface ReportCameraProps {
  /** Without it the photo goes to the open draft. */
  reportId?: string;
  map?: { webMapId: string; layers: LayerData[]; overlay: PhotoOverlay };
  /** Also without `map`, since they then say why there is no overlay. */
  overlayNotices?: Notice[];
  onClose(): void;
}

export function ReportCamera({
  reportId,
  map,
  overlayNotices = [],
  onClose,
}: ReportCameraProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const viewportRef = useRef<ArViewportHandle>(null);
  const [isOverlayOn, setIsOverlayOn] = useState(useSettings().isPhotoOverlayEnabled);
  const [noticesHeightPx, setNoticesHeightPx] = useState(0);
  const [stampHeightPx, setStampHeightPx] = useState(0);
  const [disclaimerHeightPx, setDisclaimerHeightPx] = useState(0);
  const hasLargeTextOnPhone = useHasLargeTextOnPhone();
  const photoCount = usePhotoCount(reportId);
  const { takePhoto, isCapturing, composition } = usePhotoCapture(reportId, onClose);
  const drawnMap = isOverlayOn ? map : undefined;
  const isLandscape = width > height;

  function pressShutter(): void {
    const source = viewportRef.current;
    if (source) takePhoto({ source, overlay: drawnMap?.overlay ?? null });
  }

  return (
    <View className="flex-1 overflow-hidden">
      {composition && <PhotoCompositionView {...composition} />}
      <DarkScreen header={<PositionSummary />} isBackDisabled={isCapturing} onBack={onClose}>
        <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
          <ViewfinderFrame isLandscape={isLandscape}>
            <ArViewport
              ref={viewportRef}
              webMapId={map?.webMapId}
              layers={drawnMap?.layers ?? NO_LAYERS}
              labelInsets={{
                top: noticesHeightPx + MARGIN_PX,
                bottom: Math.max(disclaimerHeightPx, stampHeightPx) + MARGIN_PX,
              }}
            />
            <PassThroughView
              className="absolute inset-2 gap-2"
              onLayout={({ nativeEvent: { layout } }) =>
                setStampHeightPx(STAMP_HEIGHT_RATIO * Math.max(layout.width, layout.height))
              }
            >
              <PassThroughView
                className="gap-1.5"
                onLayout={({ nativeEvent }) => setNoticesHeightPx(nativeEvent.layout.height)}
              >
                <CameraNotices
                  isCapturing={isCapturing}
                  photoCount={photoCount}
                  missingLayerNames={drawnMap?.overlay.missingLayerNames ?? []}
                  overlayNotices={isOverlayOn ? overlayNotices : []}
                />
              </PassThroughView>
              <View
                className="mt-auto flex-row flex-wrap justify-center gap-1"
                onLayout={({ nativeEvent }) => setDisclaimerHeightPx(nativeEvent.layout.height)}
              >
                <DemoBadge />
                {drawnMap && <Disclaimer isBrief={hasLargeTextOnPhone} />}
              </View>
            </PassThroughView>
          </ViewfinderFrame>
          <CameraControls
            isLandscape={isLandscape}
            photoCount={photoCount}
            isCapturing={isCapturing}
            overlayToggle={map ? { isOn: isOverlayOn, onChange: setIsOverlayOn } : null}
            onShutterPress={pressShutter}
          />
        </View>
      </DarkScreen>
    </View>
  );
}
