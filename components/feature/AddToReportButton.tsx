import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useHasLargeText } from '@/hooks/useFontScale';

interface AddToReportButtonProps extends Pick<ButtonProps, 'onPress' | 'isDisabled' | 'variant'> {
  /** Beside another button, large text leaves room for one word. */
  hasSibling?: boolean;
}

/** Fills the rest of a sheet's footer. */
export function AddToReportButton({
  hasSibling = false,
  ...props
}: AddToReportButtonProps): ReactElement {
  const { t } = useTranslation();
  const isBrief = useHasLargeText() && hasSibling;
  return (
    <Button
      label={t(isBrief ? 'feature.add' : 'feature.addToReport')}
      accessibilityLabel={t('feature.addToReport')}
      icon="add"
      className="shrink grow"
      {...props}
    />
  );
}
