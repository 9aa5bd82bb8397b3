import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PhotoItem } from '@/domain/reports/report';
import { MAX_ITEM_COUNTS, MAX_MESSAGE_BYTES } from '@/domain/reports/reportLimits';
import { useHasLargeText } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useSettings';
import { describeItemLimit } from '@/lib/reports/describeReport';

import { ReportImage } from './ReportImage';

const BYTES_PER_MEGABYTE = 1e6;
const CELL_CLASS = 'aspect-square w-1/3 p-1 lg:w-1/4';

interface PhotoActions {
  onView(photoId: string): void;
  /** Absent in a sent report. */
  onRemove?(photo: PhotoItem): void;
}

interface PhotoSectionProps extends PhotoActions {
  photos: PhotoItem[];
  encodedByteCount: number;
  /** Absent in a sent report. */
  onTakePhoto?(): void;
}

function PhotoTile({
  photo,
  number,
  onView,
  onRemove,
}: { photo: PhotoItem; number: number } & PhotoActions): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={CELL_CLASS}>
      <Touchable
        aria-label={t('reports.editor.viewPhoto', { number })}
        onPress={() => onView(photo.id)}
        className="flex-1 overflow-hidden rounded-control bg-panel"
      >
        <ReportImage file={photo.file} />
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('reports.editor.removePhoto', { number })}
          onPress={() => onRemove(photo)}
          className="absolute right-0 top-0 h-12 w-12 items-center justify-center"
        >
          <View className="h-7 w-7 items-center justify-center rounded-full bg-surface">
            <Icon name="close" size={18} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

function TakePhotoTile({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const label = t('reports.editor.addPhoto');
  if (useHasLargeText()) {
    return (
      <View className="w-full p-1">
        <Button variant="secondary" label={label} onPress={onPress} />
      </View>
    );
  }
  return (
    <View className={CELL_CLASS}>
      <Touchable
        onPress={() => onPress()}
        className="flex-1 items-center justify-center gap-0.5 rounded-control bg-panel px-1"
      >
        <Icon name="camera-outline" size={30} />
        <Text variant="captionBold" color="on-secondary" className="text-center">
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

/** Memoized, because the editor renders on each keystroke. */
export const PhotoSection = memo(function PhotoSection({
  photos,
  encodedByteCount,
  onTakePhoto,
  ...actions
}: PhotoSectionProps): ReactElement {
  const { t } = useTranslation();
  const isFull = photos.length >= MAX_ITEM_COUNTS.photo;
  const usageText = t('reports.editor.usage', {
    photoCount: photos.length,
    maxPhotoCount: MAX_ITEM_COUNTS.photo,
    size: useFormatter().formatNumber(encodedByteCount / BYTES_PER_MEGABYTE, 1),
    maxSize: MAX_MESSAGE_BYTES / BYTES_PER_MEGABYTE,
  });
  return (
    <Section title={t('reports.editor.photos')} detail={usageText}>
      <ProgressBar
        label={t('reports.editor.emailSize')}
        progress={encodedByteCount / MAX_MESSAGE_BYTES}
      />
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <PhotoTile key={photo.id} photo={photo} number={index + 1} {...actions} />
        ))}
        {onTakePhoto && !isFull && <TakePhotoTile onPress={onTakePhoto} />}
      </View>
      {onTakePhoto && isFull && <Caption>{describeItemLimit('photo')}</Caption>}
    </Section>
  );
});
