import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SymbolSwatch } from '@/components/symbology/SymbolSwatch';
import { TOOL_ICONS } from '@/components/tools/toolIcons';
import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import type { FeatureItem, MeasurementItem, Report, ReportItem } from '@/domain/reports/report';
import { useFormatter } from '@/hooks/useSettings';
import { describeMeasurementItem, listLocationRows } from '@/lib/reports/describeItems';

import { ItemCard } from './ItemCard';
import { ReportImage } from './ReportImage';

interface RemovalProps {
  /** Absent in a sent report. */
  onRemove?(item: ReportItem): void;
}

function FeatureCard({ item, onRemove }: { item: FeatureItem } & RemovalProps): ReactElement {
  const formatter = useFormatter();
  return (
    <ItemCard
      title={item.title}
      subtitle={item.layerName}
      leading={<SymbolSwatch symbol={item.symbol} geometryType={item.geometryType} />}
      rows={[...listLocationRows(item, formatter), ...item.attributes]}
      onRemove={onRemove && (() => onRemove(item))}
    />
  );
}

function MeasurementCard({
  item,
  onRemove,
}: { item: MeasurementItem } & RemovalProps): ReactElement {
  const { title, summary, rows } = describeMeasurementItem(item, useFormatter());
  return (
    <ItemCard
      title={title}
      subtitle={summary}
      leading={<Icon name={TOOL_ICONS[item.record.type]} size={32} color="primary" />}
      rows={rows}
      onRemove={onRemove && (() => onRemove(item))}
    >
      {item.file && (
        <View className="mb-2 h-60">
          <ReportImage file={item.file} contentFit="contain" />
        </View>
      )}
    </ItemCard>
  );
}

/** Memoized, because the editor renders on each keystroke. */
export const ItemSections = memo(function ItemSections({
  features,
  measurements,
  onRemove,
}: Pick<Report, 'features' | 'measurements'> & RemovalProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {(features.length > 0 || onRemove) && (
        <Section title={t('reports.editor.assets')}>
          {features.length === 0 && (
            <Caption className="-mt-1">{t('reports.editor.noAssets')}</Caption>
          )}
          {features.map((item) => (
            <FeatureCard key={item.id} item={item} onRemove={onRemove} />
          ))}
        </Section>
      )}
      {measurements.length > 0 && (
        <Section title={t('reports.editor.measurements')}>
          {measurements.map((item) => (
            <MeasurementCard key={item.id} item={item} onRemove={onRemove} />
          ))}
        </Section>
      )}
    </>
  );
});
