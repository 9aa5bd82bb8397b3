import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { DownloadError } from '@/domain/offline/offlinePackage';
import { usePackageActions } from '@/hooks/useOfflinePackages';

interface ExcludeLayerButtonProps {
  failure: DownloadError;
  onExcluded(): void;
}

/** One broken service must not keep a crew from taking the other layers offline. */
export function ExcludeLayerButton({
  failure: { excludableLayerId, layerName },
  onExcluded,
}: ExcludeLayerButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { excludeLayer } = usePackageActions();
  if (excludableLayerId === undefined || layerName === null) return null;

  return (
    <Button
      label={t('offline.excludeLayer', { layerName })}
      variant="secondary"
      isCompact
      onPress={() => {
        excludeLayer(excludableLayerId);
        onExcluded();
      }}
    />
  );
}
