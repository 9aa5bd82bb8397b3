import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ReportFields } from '@/domain/reports/report';

import { CATEGORY_ICONS } from './categoryIcons';

/** The fields of a sent report, as text. */
export function SentFields({ fields }: { fields: ReportFields }): ReactElement {
  const { t } = useTranslation();
  const { title, category, notes, recipients } = fields;
  return (
    <>
      <Card>
        <ListRow
          title={title}
          subtitle={t(`reports.categories.${category}`)}
          leading={<IconTile icon={CATEGORY_ICONS[category]} />}
        />
      </Card>
      {notes.trim() !== '' && (
        <Section title={t('reports.editor.notes')}>
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      )}
      <Section title={t('reports.recipients.label')}>
        <View className="flex-row flex-wrap gap-2">
          {recipients.map((address) => (
            <Badge key={address} label={address} icon="mail-outline" />
          ))}
        </View>
      </Section>
    </>
  );
}
