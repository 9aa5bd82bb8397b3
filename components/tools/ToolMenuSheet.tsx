import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { MeasurementType } from '@/domain/measurement/measurementRecord';

import { TOOL_ICONS } from './toolIcons';

const MAP_TOOLS: MeasurementType[] = ['guidance', 'asBuilt', 'boundary', 'crossSection'];
const AR_TOOLS: MeasurementType[] = [...MAP_TOOLS, 'distance'];

interface ToolMenuSheetProps {
  hasCrosshair: boolean;
  onSelect(tool: MeasurementType): void;
  onClose(): void;
}

export function ToolMenuSheet({
  hasCrosshair,
  onSelect,
  onClose,
}: ToolMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('tools.title')} onClose={onClose} maxHeightRatio={0.72}>
      <View>
        {(hasCrosshair ? AR_TOOLS : MAP_TOOLS).map((tool) => (
          <ListRow
            key={tool}
            title={t(`tools.names.${tool}`)}
            subtitle={t(`tools.descriptions.${tool}`)}
            leading={<IconTile icon={TOOL_ICONS[tool]} />}
            onPress={() => onSelect(tool)}
            className="py-1.5"
          />
        ))}
      </View>
    </Sheet>
  );
}
