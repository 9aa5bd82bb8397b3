import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { LatLon } from '@/domain/geodesy/localFrame';
import { pickAtPosition } from '@/domain/viewport/pickAtPosition';
import { useFeedback } from '@/hooks/useFeedback';

import type { PaneProps } from './paneProps';
import { useUncoverPosition } from './useUncoverPosition';

/** Returns the handler of a tap on the ground, which the basemap and `FallbackMap` share. */
export function usePickAtPosition({
  content,
  selection,
  onPick,
}: PaneProps): (position: LatLon) => void {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { store, layers } = content;
  const uncoverPosition = useUncoverPosition(store);

  return (position) => {
    Keyboard.dismiss();
    if (!onPick) return;
    const result = pickAtPosition(layers, position, store.getState().viewport.metersPerPx);
    if (result.status === 'tooMany') {
      return showToast({ message: t('map2d.zoomInToPick'), tone: 'warning' });
    }
    onPick(result.hits);
    const opensSheet = result.hits.length > 0 && !selection;
    if (opensSheet) uncoverPosition(position);
  };
}
