import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Caption } from '@/components/ui/Caption';
import { DemoBadge } from '@/components/ui/DemoBadge';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ReportSummary } from '@/domain/reports/report';
import { useHasLargeText } from '@/hooks/useFontScale';
import { useHasSaveFailed } from '@/hooks/useReports';
import { useFormatter } from '@/hooks/useSettings';
import { describeSummary, getDisplayTitle } from '@/lib/reports/describeReport';

import { CATEGORY_ICONS } from './categoryIcons';
import { SwipeToDelete } from './SwipeToDelete';

const BADGE_TONES = {
  open: 'warning',
  draft: 'neutral',
  sent: 'positive',
  unsaved: 'danger',
} as const;

interface ReportCardProps {
  report: ReportSummary;
  nowMs: number;
  onOpen(): void;
  onDelete(): void;
}

function selectBadge(report: ReportSummary, hasSaveFailed: boolean): keyof typeof BADGE_TONES {
  if (report.status === 'sent') return 'sent';
  if (hasSaveFailed) return 'unsaved';
  return report.isOpen ? 'open' : 'draft';
}

/** A long press and a screen-reader action are the alternatives to the swipe. */
export function ReportCard({ report, nowMs, onOpen, onDelete }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  // The release at the end of a swipe must not count as a press.
  const [isSwiping, setIsSwiping] = useState(false);
  const hasLargeText = useHasLargeText();
  const title = getDisplayTitle(report);
  const summary = describeSummary(report, nowMs, useFormatter());
  const badge = selectBadge(report, useHasSaveFailed(report.id));
  const badgeLabel = t(`reports.badges.${badge}`);
  return (
    <SwipeToDelete onDelete={onDelete} onSwipingChange={setIsSwiping}>
      <Touchable
        aria-label={[title, badgeLabel, summary].join(', ')}
        accessibilityActions={[{ name: 'delete', label: t('reports.deletion.action') }]}
        onAccessibilityAction={onDelete}
        onPress={isSwiping ? undefined : onOpen}
        onLongPress={onDelete}
        className="grow flex-row items-center gap-3 rounded-card bg-surface p-3.5"
      >
        <IconTile icon={CATEGORY_ICONS[report.category]} />
        {/* With large text the badges wrap below the title. */}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className={hasLargeText ? 'w-full' : 'grow basis-[148px]'}>
            <Text variant="heading" numberOfLines={hasLargeText ? 3 : 2}>
              {title}
            </Text>
            <Caption>{summary}</Caption>
          </View>
          <View className={`items-end gap-1 ${hasLargeText ? 'flex-row' : ''}`}>
            <Badge label={badgeLabel} tone={BADGE_TONES[badge]} />
            <DemoBadge />
          </View>
        </View>
      </Touchable>
    </SwipeToDelete>
  );
}
