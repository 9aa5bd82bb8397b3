import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { isZeroNudge, type Nudge } from '@/domain/positioning/nudge';
import { useFormatter } from '@/hooks/useSettings';

import { StatusCard } from './StatusCard';

export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" color="text-muted">
      {children}
    </Text>
  );
}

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

export function MissingLayersBanner({ layerNames }: { layerNames: string[] }): ReactElement | null {
  const { t } = useTranslation();
  if (layerNames.length === 0) return null;
  return <Banner message={t('tools.missingLayers', { layerNames: layerNames.join(', ') })} />;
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
  return <Footnote>{t(isApplied ? 'tools.followsNudge' : 'tools.ignoresNudge')}</Footnote>;
}

export function DatumFootnote({ allowanceM }: { allowanceM: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  if (allowanceM === 0) return null;
  return (
    <Footnote>{t('tools.record.datumNote', { allowance: formatLength(allowanceM) })}</Footnote>
  );
}
