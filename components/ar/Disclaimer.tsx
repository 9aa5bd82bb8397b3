import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

interface DisclaimerProps {
  /** Fits one line of large text, where little of the view is left. */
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
