import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { OfflinePackage } from '@/domain/offline/offlinePackage';
import { usePackageActions } from '@/hooks/useOfflinePackages';

interface PackageButtonsProps {
  offlinePackage: OfflinePackage;
  onShow(): void;
}

export function PackageButtons({ offlinePackage, onShow }: PackageButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { cancelDownload, retryDownload, updatePackage } = usePackageActions();
  const { id, status } = offlinePackage;
  const layout = { isCompact: true, variant: 'secondary', className: 'grow' } as const;

  switch (status) {
    case 'queued':
    case 'downloading':
      return (
        <Button
          {...layout}
          label={t('common.cancel')}
          accessibilityLabel={t('offline.card.cancel')}
          onPress={() => cancelDownload(id)}
        />
      );
    case 'failed':
      return (
        <>
          <Button
            {...layout}
            label={t('offline.card.discard')}
            onPress={() => cancelDownload(id)}
          />
          <Button
            {...layout}
            variant="primary"
            icon="refresh-outline"
            label={t('common.retry')}
            accessibilityLabel={t('offline.card.retry')}
            onPress={() => retryDownload(id)}
          />
        </>
      );
    case 'ready':
    case 'stale':
      return (
        <>
          <Button {...layout} icon="map-outline" label={t('offline.card.show')} onPress={onShow} />
          <Button
            {...layout}
            variant={status === 'stale' ? 'primary' : 'secondary'}
            icon="refresh-outline"
            label={t('offline.card.update')}
            accessibilityLabel={t('offline.card.updateCopy')}
            onPress={() => updatePackage(id)}
          />
        </>
      );
  }
}
