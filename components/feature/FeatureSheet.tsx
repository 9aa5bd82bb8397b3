import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TOOL_ICONS } from '@/components/tools/toolIcons';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { PropertyRow } from '@/components/ui/PropertyRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSheetHeightRatio } from '@/components/ui/useSheetHeightRatio';
import { describeFeature } from '@/domain/attributes/describeFeature';
import type { LayerFeature } from '@/domain/layers/layerData';
import type { AssetTool } from '@/domain/measurement/toolAssets';
import { useAddToReport } from '@/hooks/useAddToReport';
import { useFormatter } from '@/hooks/useSettings';

import { AddToReportButton } from './AddToReportButton';
import { AssetHeading } from './AssetHeading';
import { FeatureFigures } from './FeatureFigures';

interface FeatureSheetProps {
  asset: LayerFeature;
  /** The index of `asset` among the `hitCount` assets under the tap. */
  hitIndex: number;
  hitCount: number;
  onNextHit(): void;
  onOpenTool(tool: AssetTool): void;
  onClose(): void;
}

export function FeatureSheet({
  asset,
  hitIndex,
  hitCount,
  onNextHit,
  onOpenTool,
  onClose,
}: FeatureSheetProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { addFeature } = useAddToReport();
  const heightRatio = useSheetHeightRatio();
  const { layer, feature } = asset;
  const { rows } = useMemo(() => describeFeature(layer, feature, locale), [layer, feature, locale]);
  const hitNumbers = { hitNumber: hitIndex + 1, hitCount };
  const checkTool = layer.geometryType === 'polygon' ? 'boundary' : 'asBuilt';

  return (
    <Sheet
      title={<AssetHeading asset={asset} label={layer.name} />}
      onClose={onClose}
      maxHeightRatio={heightRatio}
      headerAction={
        hitCount > 1 && (
          <Chip
            label={t('feature.hitIndex', hitNumbers)}
            accessibilityLabel={t('feature.nextHit', hitNumbers)}
            trailingIcon="chevron-forward"
            onPress={onNextHit}
          />
        )
      }
      footer={
        <>
          <Button
            label={t('tools.names.guidance')}
            icon={TOOL_ICONS.guidance}
            variant="secondary"
            onPress={() => onOpenTool('guidance')}
            className="shrink"
          />
          <AddToReportButton hasSibling onPress={() => addFeature(asset)} />
        </>
      }
    >
      <FeatureFigures layer={layer} feature={feature} />
      <Button
        label={t(`tools.names.${checkTool}`)}
        icon={TOOL_ICONS[checkTool]}
        variant="text"
        isCompact
        onPress={() => onOpenTool(checkTool)}
        className="-my-3"
      />
      {layer.renderer.isSimplified && (
        <Banner tone="neutral" icon="color-palette-outline" message={t('symbology.simplified')} />
      )}
      <View>
        {rows.map(({ name, label, value }) => (
          <PropertyRow key={name} label={label} value={value} />
        ))}
        {rows.length === 0 && <Text color="text-muted">{t('feature.noAttributes')}</Text>}
      </View>
    </Sheet>
  );
}
