import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

interface DisclaimerProps {
  /** For where the whole text would take a second line. */
  isBrief?: boolean;
  className?: string;
}

export function Disclaimer({ isBrief = false, className }: DisclaimerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(isBrief ? 'ar.briefDisclaimer' : 'ar.disclaimer')}
      tone="overlay"
      className={className}
    />
  );
}
