import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

export function Disclaimer({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('ar.disclaimer')} tone="overlay" className={className} />;
}
