import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

const STEPS = [
  { name: 'prepare', icon: 'power-outline' },
  { name: 'connect', icon: 'bluetooth-outline' },
  { name: 'antenna', icon: 'resize-outline' },
  { name: 'datum', icon: 'locate-outline' },
] as const;

export function SetupGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('positioning.setupGuide.title')}>
      <Card className="gap-3">
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone="neutral" />}
            title={t(`positioning.setupGuide.${name}.title`)}
            subtitle={t(`positioning.setupGuide.${name}.message`)}
          />
        ))}
      </Card>
    </Section>
  );
}
