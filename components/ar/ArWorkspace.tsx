import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LayersSheet } from '@/components/layers/LayersSheet';
import { NudgeSheet } from '@/components/positioning/NudgeSheet';
import { ArViewport } from '@/components/scene/ArViewport';
import { FieldToolsHost } from '@/components/tools/FieldToolsHost';
import { useFieldTools } from '@/components/tools/useFieldTools';
import { BottomBar } from '@/components/ui/BottomBar';
import { PassThroughView } from '@/components/ui/PassThroughView';
import { SheetLayoutContext } from '@/components/ui/Sheet';
import type { LayerFeature } from '@/domain/layers/layerData';
import { useIsScreenVisible } from '@/hooks/useDevice';
import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';
import { useNearbyLayerData } from '@/hooks/useLayerData';

import type { ArActionHandlers } from './arActions';
import { ArControlBar } from './ArControlBar';
import { ArMenuSheet } from './ArMenuSheet';
import { ArNotices } from './ArNotices';
import { ArStatusBar } from './ArStatusBar';
import { ArToolBar } from './ArToolBar';
import { Disclaimer } from './Disclaimer';
import { OverlayOptions } from './OverlayOptions';
import { useLabelInsets } from './useLabelInsets';

type SheetName = 'layers' | 'nudge' | 'menu';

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
  onOpenCamera,
  onOpen2d,
}: ArWorkspaceProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isVisible = useIsScreenVisible();
  const hasMenu = useHasLargeTextOnPhone();
  const layerData = useNearbyLayerData(webMapId);
  const { layers } = layerData;
  const tools = useFieldTools({ webMapId, layers, view: 'ar' });
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [alignmentTarget, setAlignmentTarget] = useState<LayerFeature | null>(null);
  const isSheetOpen = sheet !== null || tools.isOpen;
  const hasCrosshair =
    tools.panel.type === 'distance' || (sheet === 'nudge' && alignmentTarget !== null);
  const { labelInsets, onTopLayout, onBottomLayout } = useLabelInsets(isSheetOpen);

  function openSheet(name: SheetName): void {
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

  const handlers: ArActionHandlers = {
    refresh: layerData.refresh,
    layers: () => openSheet('layers'),
    camera: onOpenCamera,
    nudge: () => openSheet('nudge'),
    map2d: onOpen2d,
    tools: tools.showToolMenu,
    nearby: tools.showNearby,
    menu: () => openSheet('menu'),
  };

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
        <ArStatusBar layers={layers} onBack={onBack} onOpenLayers={handlers.layers} />
        <PassThroughView className="flex-row items-start justify-between gap-1.5">
          <ArNotices webMapId={webMapId} layerData={layerData} isSheetOpen={isSheetOpen} />
          {!isSheetOpen && !hasMenu && <ArToolBar handlers={handlers} />}
        </PassThroughView>
      </PassThroughView>
      {!isSheetOpen && (
        <BottomBar
          className="absolute inset-x-0 bottom-0 items-center gap-2 px-2.5"
          style={{ paddingBottom: insets.bottom + 10 }}
          onLayout={onBottomLayout}
        >
          <Disclaimer isBrief={hasMenu} />
          <ArControlBar
            handlers={handlers}
            isRefreshing={layerData.isRefreshing}
            hasMenu={hasMenu}
          />
        </BottomBar>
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
        {sheet === 'menu' && <ArMenuSheet handlers={handlers} onClose={() => setSheet(null)} />}
        <FieldToolsHost tools={tools} />
      </SheetLayoutContext>
    </View>
  );
}
