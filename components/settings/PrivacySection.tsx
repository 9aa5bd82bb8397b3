import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

const OUTGOING_DATA = [
  { name: 'mapRequests', icon: 'layers-outline' },
  { name: 'basemap', icon: 'map-outline' },
  { name: 'email', icon: 'mail-outline' },
] as const;

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.privacy.title')}>
      <Card className="gap-3">
        {OUTGOING_DATA.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<Icon name={icon} size={26} color="heading" />}
            title={t(`settings.privacy.${name}`)}
            subtitle={t(`settings.privacy.${name}Detail`)}
          />
        ))}
      </Card>
    </Section>
  );
}
