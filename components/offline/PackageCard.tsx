import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { computeAreaKm2 } from '@/domain/geodesy/extents';
import type { OfflinePackage, PackageCopy } from '@/domain/offline/offlinePackage';
import { useDevice } from '@/hooks/useDevice';
import { useFeedback } from '@/hooks/useFeedback';
import { usePackageActions } from '@/hooks/useOfflinePackages';
import { useFormatter } from '@/hooks/useSettings';
import {
  convertToPercent,
  describeContents,
  listOmissionNotes,
  listPackageNotes,
} from '@/lib/offline/describePackage';

import { ExcludeLayerButton } from './ExcludeLayerButton';
import { PackageButtons } from './PackageButtons';
import { APPEARANCE_BY_STATUS } from './statusAppearance';

interface PackageProps {
  offlinePackage: OfflinePackage;
}

function DeleteButton({
  offlinePackage,
  copy,
}: PackageProps & { copy: PackageCopy }): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatBytes } = useFormatter();
  const { requestConfirmation } = useFeedback();
  const { deletePackage } = usePackageActions();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('offline.deletion.title'),
      message: t('offline.deletion.message', {
        area: formatArea(computeAreaKm2(offlinePackage.extent)),
        size: formatBytes(copy.byteCount),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletePackage(offlinePackage.id);
  }

  return (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={t('offline.card.delete')}
      onPress={confirmDeletion}
      className="-mx-2"
    />
  );
}

export function PackageCard({
  offlinePackage,
  onShow,
}: PackageProps & { onShow(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isOnline } = useDevice();
  const { retryDownload } = usePackageActions();
  const { id, status, progress, copy, failure } = offlinePackage;
  const { icon, tone } = APPEARANCE_BY_STATUS[status];
  const notes = listPackageNotes(offlinePackage, isOnline, formatter);
  const titleKey = `offline.${copy ? 'statusWithCopy' : 'status'}.${status}` as const;
  return (
    <Card className="gap-2.5">
      <ListRow
        leading={<IconTile icon={icon} tone={status === 'ready' ? 'primary' : tone} />}
        title={t(titleKey, { percent: convertToPercent(progress) })}
        subtitle={describeContents(offlinePackage, formatter)}
        trailing={copy && <DeleteButton offlinePackage={offlinePackage} copy={copy} />}
      />
      {status === 'downloading' && (
        <ProgressBar progress={progress} label={t('offline.card.progress')} />
      )}
      {notes.length > 0 && (
        <Text variant="caption" color={status === 'failed' ? 'danger-dark' : 'text-muted'}>
          {notes.join('\n')}
        </Text>
      )}
      {copy && listOmissionNotes(copy).map((note) => <Banner key={note} message={note} />)}
      <View className="flex-row flex-wrap gap-2.5">
        <PackageButtons offlinePackage={offlinePackage} onShow={onShow} />
      </View>
      {failure?.cause === 'error' && (
        <ExcludeLayerButton failure={failure} onExcluded={() => retryDownload(id)} />
      )}
    </Card>
  );
}
