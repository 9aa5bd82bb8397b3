import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LayersSheet } from '@/components/layers/LayersSheet';
import { NudgeSheet } from '@/components/positioning/NudgeSheet';
import { ArViewport } from '@/components/scene/ArViewport';
import { FieldToolsHost } from '@/components/tools/FieldToolsHost';
import { useFieldTools } from '@/components/tools/useFieldTools';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { PassThroughView } from '@/components/ui/PassThroughView';
import { SheetLayoutContext } from '@/components/ui/Sheet';
import type { LayerFeature } from '@/domain/layers/layerData';
import { useIsScreenVisible } from '@/hooks/useDevice';
import { useNearbyLayerData } from '@/hooks/useLayerData';

import { ArControlBar } from './ArControlBar';
import { ArNotices } from './ArNotices';
import { ArStatusBar } from './ArStatusBar';
import { ArToolBar } from './ArToolBar';
import { Disclaimer } from './Disclaimer';
import { OverlayOptions } from './OverlayOptions';
import { useLabelInsets } from './useLabelInsets';

interface ArWorkspaceProps {
  webMapId: string;
  onBack(): void;
  onOpenCamera(): void;
  onOpen2d(): void;
}

/** The camera view with the overlay, and the controls and sheets on top of it. */
export function ArWorkspace({
  webMapId,
  onBack,
  ...navigationProps
}: ArWorkspaceProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isVisible = useIsScreenVisible();
  const layerData = useNearbyLayerData(webMapId);
  const { layers } = layerData;
  const tools = useFieldTools({ webMapId, layers, view: 'ar' });
  const [sheet, setSheet] = useState<'layers' | 'nudge' | null>(null);
  const [alignmentTarget, setAlignmentTarget] = useState<LayerFeature | null>(null);
  const isSheetOpen = sheet !== null || tools.isOpen;
  const hasCrosshair =
    tools.panel.type === 'distance' || (sheet === 'nudge' && alignmentTarget !== null);
  const { labelInsets, onTopLayout, onBottomLayout } = useLabelInsets(isSheetOpen);

  function openSheet(name: 'layers' | 'nudge'): void {
    tools.close();
    setAlignmentTarget(null);
    setSheet(name);
  }

  function handlePick(hits: LayerFeature[]): void {
    // A stray tap must not discard an unsaved nudge.
    if (sheet === 'nudge') return;
    setSheet(null);
    tools.showFeatures(hits);
  }

  return (
    <View className="flex-1 overflow-hidden bg-viewfinder">
      {isVisible && <StatusBar style="light" />}
      <ArViewport
        webMapId={webMapId}
        layers={layers}
        selection={sheet === 'nudge' ? alignmentTarget : tools.selection}
        annotations={tools.annotations}
        labelInsets={labelInsets}
        isShifted={isSheetOpen && !hasCrosshair}
        areLabelsHidden={hasCrosshair}
        onPick={handlePick}
      />
      <PassThroughView
        className="absolute inset-x-0 top-0 gap-1.5 px-2.5"
        style={{ paddingTop: insets.top + 10 }}
        onLayout={onTopLayout}
      >
        <FontScaleLimit>
          <ArStatusBar layers={layers} onBack={onBack} onOpenLayers={() => openSheet('layers')} />
          <PassThroughView className="flex-row items-start justify-between gap-1.5">
            <ArNotices webMapId={webMapId} layerData={layerData} isSheetOpen={isSheetOpen} />
            {!isSheetOpen && (
              <ArToolBar onOpenTools={tools.showToolMenu} onOpenNearby={tools.showNearby} />
            )}
          </PassThroughView>
        </FontScaleLimit>
      </PassThroughView>
      {!isSheetOpen && (
        <PassThroughView
          className="absolute inset-x-0 bottom-0 items-center gap-2 px-2.5"
          style={{ paddingBottom: insets.bottom + 10 }}
          onLayout={onBottomLayout}
        >
          <FontScaleLimit>
            <Disclaimer />
            <ArControlBar
              isRefreshing={layerData.isRefreshing}
              onRefresh={layerData.refresh}
              onOpenLayers={() => openSheet('layers')}
              onOpenNudge={() => openSheet('nudge')}
              {...navigationProps}
            />
          </FontScaleLimit>
        </PassThroughView>
      )}
      <SheetLayoutContext value={onBottomLayout}>
        {sheet === 'layers' && (
          <LayersSheet
            layers={layers}
            onRetryLayer={layerData.retryLayer}
            onClose={() => setSheet(null)}
          >
            <OverlayOptions />
          </LayersSheet>
        )}
        {sheet === 'nudge' && (
          <NudgeSheet
            webMapId={webMapId}
            layers={layers}
            onTargetChange={setAlignmentTarget}
            onClose={() => setSheet(null)}
          />
        )}
        <FieldToolsHost tools={tools} />
      </SheetLayoutContext>
    </View>
  );
}
