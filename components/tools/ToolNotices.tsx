import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/ui/Caption';
import type { LayerData } from '@/domain/layers/layerData';
import { isZeroNudge, type Nudge } from '@/domain/positioning/nudge';
import { useFormatter } from '@/hooks/useSettings';

import { StatusCard } from './StatusCard';

export function NoPositionCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusCard
      icon="radio-outline"
      tone="warning"
      title={t('tools.noFix.title')}
      message={t('tools.noFix.message')}
    />
  );
}

interface NothingFoundCardProps {
  layers: readonly LayerData[];
  title: string;
  message: string;
}

/** An empty result is announced only once no layer is loading, since it reads as clear ground. */
export function NothingFoundCard({ layers, title, message }: NothingFoundCardProps): ReactElement {
  const { t } = useTranslation();
  if (layers.every(({ state }) => state.status !== 'loading')) {
    return <StatusCard icon="search-outline" title={title} message={message} />;
  }
  return (
    <StatusCard
      icon="hourglass-outline"
      title={t('tools.loading.title')}
      message={t('tools.loading.message')}
    />
  );
}

export function NudgeFootnote({
  nudge,
  isApplied,
}: {
  nudge: Nudge;
  isApplied: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  if (isZeroNudge(nudge)) return null;
  return <Caption>{t(isApplied ? 'tools.followsNudge' : 'tools.ignoresNudge')}</Caption>;
}

export function DatumFootnote({ allowanceM }: { allowanceM: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  if (allowanceM === 0) return null;
  return <Caption>{t('tools.record.datumNote', { allowance: formatLength(allowanceM) })}</Caption>;
}
