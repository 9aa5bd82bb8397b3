import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { MAX_ITEM_COUNTS } from '@/domain/reports/reportLimits';
import { useDevice } from '@/hooks/useDevice';
import { usePermissionAction } from '@/hooks/usePermissionAction';
import { usePositionValue } from '@/hooks/usePosition';
import { describeItemLimit } from '@/lib/reports/describeReport';

function NoPositionBanner(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const action = usePermissionAction('location');
  if (permissions.location === 'granted') {
    return <Banner icon="locate-outline" message={t('reports.camera.noPosition')} />;
  }

  return (
    <Banner icon="locate-outline" message={t('reports.camera.noLocationAccess')} action={action} />
  );
}

interface CameraBannerProps {
  isCapturing: boolean;
  photoCount: number;
}

/** Shows the progress of a capture, or else what limits the next photo. */
export function CameraBanner({ isCapturing, photoCount }: CameraBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const hasFix = usePositionValue(({ fix }) => fix !== null);
  if (isCapturing) {
    return <Banner tone="overlay" icon="camera-outline" message={t('reports.camera.holdStill')} />;
  }
  if (photoCount >= MAX_ITEM_COUNTS.photo) return <Banner message={describeItemLimit('photo')} />;
  return hasFix ? null : <NoPositionBanner />;
}
