import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { LatLon } from '@/domain/geodesy/localFrame';
import { pickAtPosition } from '@/domain/viewport/pickAtPosition';
import { useFeedback } from '@/hooks/useFeedback';

import type { PaneProps } from './paneProps';

/** Returns the handler of a tap on the ground, which the basemap and `FallbackMap` share. */
export function usePicker({ content, onPick }: PaneProps): (position: LatLon) => void {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  return (position) => {
    Keyboard.dismiss();
    if (!onPick) return;
    const { metersPerPx } = content.store.getState().viewport;
    const result = pickAtPosition(content.layers, position, metersPerPx);
    if (result.status === 'picked') onPick(result.hits);
    else showToast({ message: t('map2d.zoomInToPick'), tone: 'warning' });
  };
}
