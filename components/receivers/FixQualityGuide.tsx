import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { RANGE_ERROR_BY_QUALITY_M } from '@/domain/nmea/epoch';
import { useFormatter } from '@/hooks/useSettings';

const QUALITIES = ['rtkFixed', 'rtkFloat', 'dgps', 'autonomous'] as const;

/** What each fix quality is good for, with the accuracy that the app assumes at an HDOP of 1. */
export function FixQualityGuide(): ReactElement {
  const { t } = useTranslation();
  const { formatAccuracy } = useFormatter();
  return (
    <Section
      title={t('positioning.qualityGuide.title')}
      detail={t('positioning.qualityGuide.detail')}
    >
      <Card className="gap-2.5">
        {QUALITIES.map((quality) => (
          <ListRow
            key={quality}
            title={t(`positioning.qualityGuide.${quality}.title`)}
            subtitle={t(`positioning.qualityGuide.${quality}.message`)}
            trailing={
              <Text variant="monoBold">{formatAccuracy(RANGE_ERROR_BY_QUALITY_M[quality])}</Text>
            }
            className="border-b border-secondary pb-2.5"
          />
        ))}
        <Caption>{t('positioning.qualityGuide.note')}</Caption>
      </Card>
    </Section>
  );
}
