import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Caption } from '@/components/ui/Caption';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { computePerspectiveRadiusPx } from '@/domain/viewport/loadArea';
import { useIsScreenVisible } from '@/hooks/useDevice';
import { useFormatter } from '@/hooks/useSettings';
import type { ViewportStore } from '@/stores/viewportStore';

import { BasemapView } from './BasemapView';
import { BelowGroundView } from './BelowGroundView';
import type { PaneProps } from './paneProps';

/** A perspective reaches the horizon, so empty ground in the distance must not pass for clear. */
function RangeCaption({ store }: { store: ViewportStore }): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const distance = useStore(store, ({ viewport, size }) =>
    formatLength(computePerspectiveRadiusPx(size) * viewport.metersPerPx, 0),
  );
  return <Caption>{t('map2d.perspectiveRange', { distance })}</Caption>;
}

interface PerspectivePaneProps extends PaneProps {
  bottomInsetPx: number;
  /** False under a bottom sheet, whose edge would cut through them. */
  hasControls: boolean;
}

/** The 3D half of the split: the pitched basemap, or the below-ground view, which needs none. */
export function PerspectivePane({
  bottomInsetPx,
  hasControls,
  ...pane
}: PerspectivePaneProps): ReactElement {
  const { t } = useTranslation();
  const { store, basemap } = pane.content;
  const isVisible = useIsScreenVisible();
  const [prefersBelowGround, setPrefersBelowGround] = useState(false);
  const isPitchedMap = basemap.status === 'available' && !prefersBelowGround;

  return (
    <View className="flex-1 overflow-hidden bg-basemap">
      {!isPitchedMap && <BelowGroundView {...pane} hasCompass={hasControls} />}
      {isPitchedMap && isVisible && (
        <BasemapView {...pane} basemap={basemap} isPitched logoInsetPx={bottomInsetPx} />
      )}
      {hasControls && (
        <View className="absolute right-3 top-3 min-h-12 max-w-[75%] flex-row items-center gap-3 rounded-control bg-surface px-3">
          <View className="shrink py-0.5">
            <Text variant="captionBold">{t('map2d.belowGround')}</Text>
            <RangeCaption store={store} />
          </View>
          {basemap.status === 'available' && (
            <Switch
              label={t('map2d.belowGround')}
              isOn={prefersBelowGround}
              onChange={setPrefersBelowGround}
            />
          )}
        </View>
      )}
    </View>
  );
}
