import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import type { LayerFeature } from '@/domain/layers/layerData';
import type { MeasurementRecord } from '@/domain/measurement/measurementRecord';
import { DRAWING_JPEG_TARGET } from '@/domain/reports/reportLimits';
import { describeItemLimit, getDisplayTitle } from '@/lib/reports/describeReport';
import type { AddItemResult } from '@/repositories/reportItemRepository';

import { useAccountScope } from './useAccountScope';
import { useAppScope, useServices } from './useAppScope';
import { useExclusiveMutation } from './useExclusiveMutation';
import { useFeedback } from './useFeedback';

interface AddToReportActions {
  addFeature(hit: LayerFeature): void;
  /** `pictureRef` is an opaque view with `collapsable={false}`, which is attached as a JPEG. */
  addMeasurement(record: MeasurementRecord, pictureRef?: RefObject<View | null>): void;
}

/** Returns a function that names the receiving report in a toast, which can link to its editor. */
export function useShowAddResult(hasLink: boolean): (result: AddItemResult) => void {
  const { t } = useTranslation();
  const { system } = useServices();
  const { showToast } = useFeedback();
  // The toast outlives the calling screen, and with it that screen's navigation object.
  const rootNavigation = useContext(NavigationContainerRefContext);

  return ({ status, kind, reportId, ...draft }) => {
    const title = getDisplayTitle(draft);
    const messages = {
      added: t(`reports.adding.added.${kind}`, { title }),
      duplicate: t('reports.adding.duplicate', { title }),
      limitReached: describeItemLimit(kind),
    };
    const tone = status === 'limitReached' ? 'warning' : 'success';
    const action = {
      label: t('reports.adding.view'),
      onPress: () => rootNavigation?.dispatch(CommonActions.navigate('ReportEditor', { reportId })),
    };
    system.playHaptic(tone);
    showToast({ message: messages[status], tone, action: hasLink ? action : undefined });
  };
}

/** Adds to the open draft, or to a new one, and shows the result or the error as a toast. */
export function useAddToReport(): AddToReportActions {
  const { services, positioning } = useAppScope();
  const { reports } = useAccountScope();
  const showAddResult = useShowAddResult(true);
  const { run } = useExclusiveMutation(async (addItem: () => Promise<AddItemResult>) =>
    showAddResult(await addItem()),
  );

  return {
    addFeature: (hit) => run(() => reports.addFeature(hit, positioning.poseStore.getState())),
    addMeasurement: (record, pictureRef) =>
      run(async () => {
        const drawingUri =
          pictureRef && (await services.photos.captureJpeg(pictureRef, DRAWING_JPEG_TARGET));
        return reports.addMeasurement(record, drawingUri);
      }),
  };
}
