import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import type { Layer } from '@/contract/layers';
import { formatNumber } from '@/domain/attributes/formatAttribute';
import { createLegend, hasIdenticalSymbols, type LegendLabel } from '@/domain/symbology/legend';
import { useFormatter } from '@/hooks/useSettings';

import { SymbolSwatch } from './SymbolSwatch';

interface LayerLegendProps {
  layer: Pick<Layer, 'name' | 'renderer' | 'geometryType' | 'fields'>;
}

const INITIAL_ENTRY_COUNT = 8;
const ENTRY_PAGE_SIZE = 40;
const SWATCH_SIZE_PX = 24;
const NUMBER_FORMAT = { decimalPlaces: null, hasDigitSeparator: true };

function formatLabel(label: LegendLabel, t: TFunction, locale: string): string {
  const formatValue = (value: number): string => formatNumber(value, NUMBER_FORMAT, locale);
  switch (label.type) {
    case 'text':
      return label.text;
    case 'noValue':
    case 'other':
      return t(`symbology.${label.type}`);
    case 'stop':
      return t('symbology.stop', { fieldLabel: label.fieldLabel, value: formatValue(label.value) });
    case 'range': {
      const maxValue = formatValue(label.maxValue);
      if (label.minValue === null) return t('symbology.upTo', { maxValue });
      return t('symbology.range', { minValue: formatValue(label.minValue), maxValue });
    }
  }
}

function LegendNote({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="information-circle-outline" color="text-muted" />
      <Caption className="shrink">{text}</Caption>
    </View>
  );
}

/** Renders nothing for a layer with one unlabelled symbol, which `LayerSwatch` already shows. */
export function LayerLegend({ layer }: LayerLegendProps): ReactElement | null {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const [entryLimit, setEntryLimit] = useState(INITIAL_ENTRY_COUNT);
  const { name: layerName, renderer, geometryType, fields } = layer;
  const { entries, otherEntry } = useMemo(
    () => createLegend({ renderer, fields }),
    [renderer, fields],
  );
  const isAmbiguous = useMemo(() => hasIdenticalSymbols(entries), [entries]);
  const visibleEntries = entries.slice(0, entryLimit).concat(otherEntry ?? []);
  const hiddenCount = Math.max(entries.length - entryLimit, 0);
  if (visibleEntries.length === 0 && !renderer.isSimplified) return null;

  return (
    <View className="gap-1 pt-1">
      {visibleEntries.length > 0 && (
        <View
          role="list"
          aria-label={t('symbology.legend', { layerName })}
          className="flex-row flex-wrap gap-x-3 gap-y-1"
        >
          {visibleEntries.map(({ symbol, label }, index) => (
            <View key={index} role="listitem" className="max-w-full flex-row items-center gap-1">
              <SymbolSwatch symbol={symbol} geometryType={geometryType} sizePx={SWATCH_SIZE_PX} />
              <Caption className="shrink">{formatLabel(label, t, locale)}</Caption>
            </View>
          ))}
        </View>
      )}
      {entries.length > INITIAL_ENTRY_COUNT && (
        <View className="flex-row flex-wrap justify-center">
          {hiddenCount > 0 && (
            <Button
              variant="text"
              isCompact
              label={t('symbology.showMore', { hiddenCount })}
              onPress={() => setEntryLimit(entryLimit + ENTRY_PAGE_SIZE)}
            />
          )}
          {entryLimit > INITIAL_ENTRY_COUNT && (
            <Button
              variant="text"
              isCompact
              label={t('symbology.showFewer')}
              onPress={() => setEntryLimit(INITIAL_ENTRY_COUNT)}
            />
          )}
        </View>
      )}
      {renderer.isSimplified && <LegendNote text={t('symbology.simplified')} />}
      {isAmbiguous && <LegendNote text={t('symbology.identicalClasses')} />}
    </View>
  );
}
