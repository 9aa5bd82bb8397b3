import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Extent } from '@/contract/geometry';
import { useIsDemo } from '@/hooks/useAccountScope';
import { useDevice } from '@/hooks/useDevice';
import { useOfflinePackages } from '@/hooks/useOfflinePackages';

import { PackageCard } from './PackageCard';

interface OfflineSectionProps {
  webMapId: string;
  hasLayers: boolean;
  onDownload(): void;
  onShowArea(extent: Extent): void;
}

/** A map's downloaded areas, and the way to add one. */
export function OfflineSection({
  webMapId,
  hasLayers,
  onDownload,
  onShowArea,
}: OfflineSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { isOnline } = useDevice();
  const isDemo = useIsDemo();
  const packages = useOfflinePackages(webMapId);

  if (!hasLayers && packages.length === 0) return null;
  if (isDemo) {
    return (
      <Card>
        <ListRow
          leading={<IconTile icon="cloud-done-outline" />}
          title={t('offline.demo.title')}
          subtitle={t('offline.demo.detail')}
        />
      </Card>
    );
  }
  return (
    <View className="gap-3">
      {packages.map((offlinePackage) => (
        <PackageCard
          key={offlinePackage.id}
          offlinePackage={offlinePackage}
          onShow={() => onShowArea(offlinePackage.extent)}
        />
      ))}
      <Button
        variant="secondary"
        icon="cloud-download-outline"
        label={t(packages.length === 0 ? 'offline.download' : 'offline.downloadAnother')}
        isDisabled={!isOnline}
        onPress={onDownload}
      />
      {!isOnline && <Caption className="text-center">{t('offline.needsConnection')}</Caption>}
    </View>
  );
}
