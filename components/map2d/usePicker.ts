import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import type { LatLon } from '@/domain/geodesy/localFrame';
import { pickAtPosition } from '@/domain/viewport/pickAtPosition';
import { convertToPanePoint, panViewport } from '@/domain/viewport/viewport';
import { useIsTablet } from '@/hooks/useDevice';
import { useFeedback } from '@/hooks/useFeedback';

import type { PaneProps } from './paneProps';

/** In window heights from the pane's top: between the search field and a phone's tallest sheet. */
const UNCOVERED_OFFSET_RATIO = 0.21;

/** Returns the handler of a tap on the ground, which the basemap and `FallbackMap` share. */
export function usePicker({ content, selection, onPick }: PaneProps): (position: LatLon) => void {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const windowHeightPx = useWindowDimensions().height;
  const isTablet = useIsTablet();
  const { store, layers } = content;

  function moveAboveSheet(position: LatLon): void {
    const { viewport, size, setViewport } = store.getState();
    const { yPx } = convertToPanePoint(viewport, size, position);
    const deltaYPx = UNCOVERED_OFFSET_RATIO * windowHeightPx - yPx;
    if (deltaYPx < 0) setViewport(panViewport(viewport, 0, deltaYPx));
  }

  return (position) => {
    Keyboard.dismiss();
    if (!onPick) return;
    const result = pickAtPosition(layers, position, store.getState().viewport.metersPerPx);
    if (result.status === 'tooMany')
      return showToast({ message: t('map2d.zoomInToPick'), tone: 'warning' });
    onPick(result.hits);
    const opensBottomSheet = result.hits.length > 0 && !selection && !isTablet;
    if (opensBottomSheet) moveAboveSheet(position);
  };
}
