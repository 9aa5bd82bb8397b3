import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createExtentOutline } from '@/components/map2d/highlights';
import { MapControls } from '@/components/map2d/MapControls';
import { PlaceSearch } from '@/components/map2d/PlaceSearch';
import { PlanPane } from '@/components/map2d/PlanPane';
import { Button } from '@/components/ui/Button';
import { useBottomInsetPx } from '@/components/ui/useBottomInsetPx';
import type { Extent } from '@/contract/geometry';
import type { WebMapRef } from '@/contract/maps';
import type { PackageRefusal } from '@/domain/offline/packageLimits';
import { useAreaDownload } from '@/hooks/useAreaDownload';
import { useHasSidePanels } from '@/hooks/useDevice';
import { useFeedback } from '@/hooks/useFeedback';
import { useMapContent } from '@/hooks/useMapContent';
import { useFormatter } from '@/hooks/useSettings';
import { describeFailure } from '@/lib/offline/describePackage';

import { AreaPanel } from './AreaPanel';
import { AreaStatus } from './AreaStatus';
import { SelectionFrame } from './SelectionFrame';

/** A day's work on foot. */
const FOCUS_RADIUS_M = 600;

interface AreaPickerProps {
  map: WebMapRef;
  requestedExtent?: Extent;
  onStarted(): void;
}

/** The body of the Download area screen: a map under a fixed frame, and what the frame holds. */
export function AreaPicker({ map, requestedExtent, onStarted }: AreaPickerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showToast } = useFeedback();
  const hasSidePanel = useHasSidePanels();
  const bottomInsetPx = useBottomInsetPx();
  const content = useMapContent({ map, requestedExtent, focusRadiusM: FOCUS_RADIUS_M });
  const { store, downloadedExtents } = content;
  const { estimate, isStarting, startDownload } = useAreaDownload(map.id, store, showResult);
  const outlines = useMemo(() => downloadedExtents.map(createExtentOutline), [downloadedExtents]);
  const isRefused = estimate.refusal !== null;

  function showResult(refusal: PackageRefusal | null): void {
    if (refusal) return showToast({ message: describeFailure(refusal, formatter), tone: 'error' });
    showToast({ message: t('offline.area.started'), tone: 'success' });
    onStarted();
  }

  return (
    <View className={`flex-1 ${hasSidePanel ? 'flex-row' : ''}`}>
      <View className="flex-1">
        <PlanPane
          content={content}
          selection={null}
          annotations={outlines}
          bottomInsetPx={hasSidePanel ? bottomInsetPx : 0}
          controls={<MapControls store={store} prefersRow />}
        >
          <SelectionFrame store={store} isRefused={isRefused} />
        </PlanPane>
        <PlaceSearch store={store} />
      </View>
      <AreaPanel
        status={<AreaStatus estimate={estimate} content={content} />}
        button={
          <Button
            icon="cloud-download-outline"
            label={t('offline.area.start')}
            isBusy={isStarting}
            isDisabled={isRefused || estimate.status !== 'ready'}
            onPress={startDownload}
          />
        }
      />
    </View>
  );
}
