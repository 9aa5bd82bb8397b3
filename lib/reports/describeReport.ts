import type { RecipientProblem } from '@/domain/reports/recipients';
import type { ReportItemKind, ReportSummary } from '@/domain/reports/report';
import { MAX_ITEM_COUNTS, MAX_RECIPIENT_COUNT } from '@/domain/reports/reportLimits';
import type { SendBlocker } from '@/domain/reports/sendBlocker';
import { countCalendarDays, createZonedTime, type ZonedTime } from '@/domain/reports/zonedTime';

import type { Formatter } from '../format/formatter';
import { i18n } from '../i18n/i18n';

const MAX_QUOTED_ENTRY_LENGTH = 60;

export function getDisplayTitle({ title }: { title: string }): string {
  return title.trim() || i18n.t('reports.untitled');
}

function describeDay(time: ZonedTime, nowMs: number, formatter: Formatter): string {
  const dayCount = countCalendarDays(time, createZonedTime(nowMs));
  if (dayCount === 0) return i18n.t('reports.today');
  return dayCount === 1 ? i18n.t('reports.yesterday') : formatter.formatDate(time);
}

/** `Discrepancy · 2 photos · Today`. */
export function describeSummary(
  report: ReportSummary,
  nowMs: number,
  formatter: Formatter,
): string {
  const { category, photoCount, createdAt, sentAt } = report;
  return [
    i18n.t(`reports.categories.${category}`),
    ...(photoCount > 0 ? [i18n.t('reports.photoCount', { count: photoCount })] : []),
    describeDay(sentAt ?? createdAt, nowMs, formatter),
  ].join(' · ');
}

/** Cuts between code points, so that half of an emoji is never left. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

export function describeSendBlocker(blocker: SendBlocker): string {
  return i18n.t(`reports.blockers.${blocker}`, { maxCount: MAX_RECIPIENT_COUNT });
}

export function describeRecipientProblem(problem: RecipientProblem): string {
  if (problem.type === 'tooManyRecipients') return describeSendBlocker(problem.type);
  const entry = truncateText(problem.entry, MAX_QUOTED_ENTRY_LENGTH);
  return i18n.t('reports.recipients.invalid', { entry });
}

export function describeItemLimit(kind: ReportItemKind): string {
  return i18n.t(`reports.adding.limitReached.${kind}`, { maxCount: MAX_ITEM_COUNTS[kind] });
}
