import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Disclaimer } from '@/components/ar/Disclaimer';
import { PositionSummary } from '@/components/positioning/PositionSummary';
import { ArViewport, type ArViewportHandle } from '@/components/scene/ArViewport';
import { DarkScreen } from '@/components/ui/DarkScreen';
import { DemoBadge } from '@/components/ui/DemoBadge';
import { PassThroughView } from '@/components/ui/PassThroughView';
import type { LayerData } from '@/domain/layers/layerData';
import type { PhotoOverlay } from '@/domain/reports/report';
import { usePhotoCapture } from './usePhotoCapture';
import { usePhotoCount } from '@/hooks/useReports';
import { useSettings } from '@/hooks/useSettings';

import { CameraControls } from './CameraControls';
import { CameraNotices } from './CameraNotices';
import { PhotoCompositionView } from './PhotoCompositionView';
import { ViewfinderFrame } from './ViewfinderFrame';
import type { Notice } from '@/components/notices/notice';
import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';

const NO_LAYERS: LayerData[] = [];
/** The `inset-2` around the notices and the disclaimer. */
const MARGIN_PX = 8;

export interface ReportCameraProps {
  /** Without it the photo goes to the open draft. */
  reportId?: string;
  map?: { webMapId: string; layers: LayerData[]; notices: Notice[]; overlay: PhotoOverlay };
  onClose(): void;
}

export function ReportCamera({ reportId, map, onClose }: ReportCameraProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const viewportRef = useRef<ArViewportHandle>(null);
  const [isOverlayOn, setIsOverlayOn] = useState(useSettings().isPhotoOverlayEnabled);
  const [noticesHeightPx, setNoticesHeightPx] = useState(0);
  const [disclaimerHeightPx, setDisclaimerHeightPx] = useState(0);
  const hasLargeText = useHasLargeTextOnPhone();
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
                bottom: disclaimerHeightPx + MARGIN_PX,
              }}
            />
            <PassThroughView className="absolute inset-2 gap-2">
              <PassThroughView
                className="gap-1.5"
                onLayout={({ nativeEvent }) => setNoticesHeightPx(nativeEvent.layout.height)}
              >
                <CameraNotices
                  isCapturing={isCapturing}
                  photoCount={photoCount}
                  missingLayerNames={drawnMap?.overlay.missingLayerNames ?? []}
                  overlayNotices={drawnMap?.notices ?? []}
                />
              </PassThroughView>
              <View
                className="mt-auto flex-row flex-wrap justify-center gap-1"
                onLayout={({ nativeEvent }) => setDisclaimerHeightPx(nativeEvent.layout.height)}
              >
                <DemoBadge />
                {drawnMap && <Disclaimer isBrief={hasLargeText} />}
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
