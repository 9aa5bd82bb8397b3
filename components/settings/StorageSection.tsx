import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { StatRow, StatTile } from '@/components/ui/StatTile';
import { useFeedback } from '@/hooks/useFeedback';
import { useOfflineStorage } from '@/hooks/useOfflinePackages';
import { useReportStorageBytes } from '@/hooks/useReports';
import { useFormatter } from '@/hooks/useSettings';

export function StorageSection(): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const { requestConfirmation, showToast } = useFeedback();
  const { byteCount, isDeleting, deleteAllOfflineData } = useOfflineStorage();
  const reportByteCount = useReportStorageBytes();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.storage.deleteTitle'),
      message: t('settings.storage.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteAllOfflineData())) {
      showToast({ message: t('settings.storage.deleted'), tone: 'success' });
    }
  }

  return (
    <Section title={t('settings.storage.title')}>
      <Card className="gap-2">
        <StatRow>
          <StatTile label={t('settings.storage.maps')} value={formatBytes(byteCount)} />
          <StatTile label={t('settings.storage.reports')} value={formatBytes(reportByteCount)} />
        </StatRow>
        <Button
          label={t('settings.storage.deleteAll')}
          variant="dangerText"
          icon="trash-outline"
          isCompact
          isBusy={isDeleting}
          onPress={confirmDeletion}
        />
      </Card>
    </Section>
  );
}
