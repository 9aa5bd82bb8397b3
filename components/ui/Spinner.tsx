import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { COLORS, type ColorToken } from '@/constants/theme';

export function Spinner({ color = 'primary' }: { color?: ColorToken }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator color={COLORS[color]} aria-label={t('common.loading')} />;
}
