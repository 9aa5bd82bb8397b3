import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/ui/StatTile';
import { measureGroundDistance, type MeasuredPoint } from '@/domain/measurement/groundDistance';
import { useHasLargeText } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useSettings';
import { formatGroundLength } from '@/lib/measurement/describeGroundDistance';

export function LengthTile({
  label,
  points,
}: {
  label: string;
  points: MeasuredPoint[];
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const widthClass = useHasLargeText() ? 'w-full' : 'basis-0';
  if (points.length < 2) return <StatTile label={label} value={null} className={widthClass} />;

  const distance = measureGroundDistance(points);
  const accuracy = formatter.formatAccuracy(distance.accuracyM);
  const detail =
    distance.stationaryAccuracyM === null
      ? accuracy
      : t('tools.distance.stationaryNote', {
          accuracy,
          stationaryAccuracy: formatter.formatAccuracy(distance.stationaryAccuracyM),
        });
  return (
    <StatTile
      label={label}
      value={formatGroundLength(distance, formatter)}
      detail={detail}
      className={widthClass}
    />
  );
}
