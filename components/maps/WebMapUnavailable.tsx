import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import type { WebMapResult } from '@/hooks/useWebMap';

/** Explains a web map whose status is `error` or `unavailableOffline`. */
export function WebMapUnavailable({ webMap }: { webMap: WebMapResult }): ReactElement {
  const { t } = useTranslation();
  if (webMap.status === 'error') {
    return (
      <ErrorState title={t('maps.openFailed')} error={webMap.error} onRetry={webMap.refresh} />
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('maps.notDownloaded.title')}
      message={t('maps.notDownloaded.message')}
      action={{ label: t('common.retry'), icon: 'refresh-outline', onPress: webMap.refresh }}
    />
  );
}
