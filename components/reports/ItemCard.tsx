import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { PropertyRow } from '@/components/ui/PropertyRow';
import { Touchable } from '@/components/ui/Touchable';

interface ItemCardProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  rows: { label: string; value: string | null }[];
  /** Shown above the rows. */
  children?: ReactNode;
  /** Absent in a sent report. */
  onRemove?(): void;
}

/** An attached asset or measurement. A tap expands it to what the email will say about it. */
export function ItemCard({ rows, children, onRemove, ...rowProps }: ItemCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const chevron = (
    <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="heading" />
  );
  return (
    <Card className="gap-3.5">
      <View className="-my-1.5 flex-row items-center">
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="flex-1"
        >
          <ListRow {...rowProps} trailing={chevron} />
        </Touchable>
        {onRemove && (
          <IconButton
            icon="close"
            label={t('reports.editor.remove', { name: rowProps.title })}
            onPress={onRemove}
            className="-mr-2.5 ml-1"
          />
        )}
      </View>
      {isExpanded && (
        <View className="-mb-2">
          {children}
          {rows.map(({ label, value }, index) => (
            <PropertyRow key={index} label={label} value={value} />
          ))}
        </View>
      )}
    </Card>
  );
}
