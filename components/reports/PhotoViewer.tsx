import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DarkScreen } from '@/components/ui/DarkScreen';
import { DemoBadge } from '@/components/ui/DemoBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { PhotoItem } from '@/domain/reports/report';
import { useFormatter } from '@/hooks/useSettings';
import { formatCoordinates } from '@/lib/format/formatter';

import { ReportImage } from './ReportImage';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  photos: PhotoItem[];
  initialPhotoId: string;
  onBack(): void;
}

function PhotoCaption({ photo }: { photo: PhotoItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View accessible className="flex-1">
      <Text variant="bodyBold" color="on-overlay" className="text-center">
        {formatter.formatDateTime(photo.takenAt)}
      </Text>
      <Text variant="caption" color="on-overlay" selectable className="text-center">
        {photo.fix ? formatCoordinates(photo.fix) : t('reports.stamp.noPosition')}
      </Text>
    </View>
  );
}

export function PhotoViewer({ photos, initialPhotoId, onBack }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const index = photos.findIndex(({ id }) => id === photoId);
  if (index < 0) return <DarkScreen onBack={onBack} />;

  const title = t('reports.viewer.title', { number: index + 1, total: photos.length });
  const stepPhoto = (step: number): void => setPhotoId(photos[index + step]?.id ?? photoId);
  return (
    <DarkScreen
      onBack={onBack}
      header={
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="title" color="on-overlay">
            {title}
          </Text>
          <DemoBadge />
        </View>
      }
    >
      <View className="flex-1">
        <ZoomableView key={photoId} onSwipe={stepPhoto}>
          <ReportImage
            file={photos[index].file}
            contentFit="contain"
            allowDownscaling={false}
            accessibilityLabel={title}
          />
        </ZoomableView>
      </View>
      <View className="w-full max-w-lg flex-row items-center gap-2 self-center p-3">
        <IconButton
          icon="chevron-back"
          label={t('reports.viewer.previous')}
          variant="overlay"
          isDisabled={index === 0}
          onPress={() => stepPhoto(-1)}
        />
        <PhotoCaption photo={photos[index]} />
        <IconButton
          icon="chevron-forward"
          label={t('reports.viewer.next')}
          variant="overlay"
          isDisabled={index === photos.length - 1}
          onPress={() => stepPhoto(1)}
        />
      </View>
    </DarkScreen>
  );
}
