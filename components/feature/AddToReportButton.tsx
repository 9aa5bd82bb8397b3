import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';

/** Fills the rest of a sheet's footer. */
export function AddToReportButton(
  props: Pick<ButtonProps, 'onPress' | 'isDisabled' | 'variant'>,
): ReactElement {
  const { t } = useTranslation();
  return <Button label={t('feature.addToReport')} icon="add" className="shrink grow" {...props} />;
}
