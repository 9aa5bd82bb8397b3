import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Disclaimer } from '@/components/ar/Disclaimer';
import { CompletenessBadge } from '@/components/layers/CompletenessBadge';
import { LayersSheet } from '@/components/layers/LayersSheet';
import { FieldToolsHost } from '@/components/tools/FieldToolsHost';
import { useFieldTools } from '@/components/tools/useFieldTools';
import { IconButton } from '@/components/ui/IconButton';
import { SheetLayoutContext } from '@/components/ui/Sheet';
import { SIDE_PANEL_MARGIN_PX, SIDE_PANEL_WIDTH_PX } from '@/constants/theme';
import type { Extent } from '@/contract/geometry';
import type { WebMapRef } from '@/contract/maps';
import type { Place } from '@/contract/places';
import { computeVisibleExtent } from '@/domain/viewport/viewport';
import { useAppScope } from '@/hooks/useAppScope';
import { useHasSidePanels, useIsTablet } from '@/hooks/useDevice';
import { useHasLargeText, useHasLargeTextOnPhone } from '@/hooks/useFontScale';
import { useMapContent } from '@/hooks/useMapContent';
import type { SceneAnnotation } from '@/scene/annotations';

import { createExtentOutline } from './highlights';
import { MapActionBar } from './MapActionBar';
import { MapControls } from './MapControls';
import { MapNotices } from './MapNotices';
import { MapOptionsSheet } from './MapOptionsSheet';
import { PerspectivePane } from './PerspectivePane';
import { PlaceSearch } from './PlaceSearch';
import { PlanPane } from './PlanPane';
import { useGuidanceFraming } from './useGuidanceFraming';
import { useUncoverPosition } from './useUncoverPosition';

/** About a street's width on each side of the centre. */
const FOCUS_RADIUS_M = 16;
const SIDE_COLUMN_WIDTH_PX = SIDE_PANEL_WIDTH_PX + 2 * SIDE_PANEL_MARGIN_PX;

interface MapWorkspaceProps {
  map: WebMapRef;
  requestedExtent?: Extent;
  onOpenAr(): void;
  onDownload(visibleExtent: Extent): void;
}

/** The body of the 2D Map screen: its panes, controls and sheets. */
export function MapWorkspace({
  map,
  requestedExtent,
  onOpenAr,
  onDownload,
}: MapWorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const { poseStore } = useAppScope().positioning;
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [barInsetPx, setBarInsetPx] = useState(0);
  const [isSplit, setIsSplit] = useState(false);
  const [sheet, setSheet] = useState<'layers' | 'options' | null>(null);
  const [place, setPlace] = useState<Place | null>(null);
  const content = useMapContent({
    map,
    requestedExtent,
    focusRadiusM: FOCUS_RADIUS_M,
    hasPerspective: isSplit,
  });
  const { store, layers, downloadedExtents } = content;
  const tools = useFieldTools({ webMapId: map.id, layers, view: 'map' });
  if (tools.isOpen && sheet !== null) setSheet(null);
  const isSheetOpen = sheet !== null || tools.isOpen;
  const isSidePanelOpen = useHasSidePanels() && isSheetOpen;
  // Over the split, a side panel would cover most of the 3D pane.
  const hasSideColumn = isSidePanelOpen && isSplit;
  const isTablet = useIsTablet();
  const hasLargeText = useHasLargeText();
  const hasLargeTextOnPhone = useHasLargeTextOnPhone();

  const annotations = useMemo((): SceneAnnotation[] => {
    const placeMarker: SceneAnnotation[] = place ? [{ style: 'marker', points: [place] }] : [];
    return [...downloadedExtents.map(createExtentOutline), ...placeMarker, ...tools.annotations];
  }, [downloadedExtents, place, tools.annotations]);
  const pane = {
    content,
    annotations,
    place,
    selection: tools.selection,
    onPick: tools.showFeatures,
  };

  const { onTopLayout, onSheetLayout } = useGuidanceFraming(store, tools);
  const uncoverPosition = useUncoverPosition(store);
  const isToolAtUser = tools.panel.type === 'crossSection' || tools.panel.type === 'boundary';
  useEffect(() => {
    const { position } = poseStore.getState();
    if (isToolAtUser && position) uncoverPosition(position);
  }, [isToolAtUser, poseStore, uncoverPosition]);

  function openSheet(name: typeof sheet): void {
    tools.close();
    setSheet(name);
  }

  function downloadVisibleExtent(): void {
    const { viewport, size } = store.getState();
    setSheet(null);
    onDownload(computeVisibleExtent(viewport, size));
  }

  return (
    <View className="flex-1">
      <View className="flex-1" style={{ marginRight: hasSideColumn ? SIDE_COLUMN_WIDTH_PX : 0 }}>
        <View className={`flex-1 gap-1 bg-header ${isLandscape ? 'flex-row' : 'flex-col'}`}>
          <PlanPane
            {...pane}
            bottomInsetPx={isSplit && !isLandscape ? 0 : barInsetPx}
            controls={
              !isSheetOpen && (
                <MapControls store={store}>
                  <IconButton
                    variant="floating"
                    icon="layers-outline"
                    label={t('layers.title')}
                    onPress={() => openSheet('layers')}
                  />
                </MapControls>
              )
            }
          />
          {isSplit && (
            <PerspectivePane
              {...pane}
              hasControls={!isSheetOpen || isSidePanelOpen}
              bottomInsetPx={barInsetPx}
            />
          )}
        </View>
        <MapActionBar
          isSplit={isSplit}
          rightInsetPx={isSidePanelOpen && !hasSideColumn ? SIDE_COLUMN_WIDTH_PX : 0}
          onSplitChange={setIsSplit}
          onOpenTools={tools.showToolMenu}
          onOpenAr={onOpenAr}
          onHeightChange={setBarInsetPx}
        />
        <PlaceSearch
          store={store}
          isHalfWidth={isSplit && isLandscape}
          isFieldHidden={isSheetOpen && hasLargeTextOnPhone}
          onPlaceChange={setPlace}
          action={
            <IconButton
              variant="floating"
              icon="list-outline"
              label={t('map2d.options.open')}
              onPress={() => openSheet('options')}
            />
          }
        >
          <MapNotices webMapId={map.id} content={content} isViewSmall={isSplit || isSheetOpen} />
          <View
            className={`flex-row flex-wrap items-center gap-x-2 self-start ${hasLargeText ? '' : '-my-3'}`}
            onLayout={onTopLayout}
          >
            <CompletenessBadge
              isNamed={!hasLargeTextOnPhone}
              layers={layers}
              onPress={() => openSheet('layers')}
            />
            <Disclaimer isBrief={!isTablet} />
          </View>
        </PlaceSearch>
      </View>
      {sheet === 'layers' && (
        <LayersSheet
          layers={layers}
          onRetryLayer={content.retryLayer}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'options' && (
        <MapOptionsSheet
          content={content}
          onDownload={downloadVisibleExtent}
          onClose={() => setSheet(null)}
        />
      )}
      <SheetLayoutContext value={onSheetLayout}>
        <FieldToolsHost tools={tools} />
      </SheetLayoutContext>
    </View>
  );
}
