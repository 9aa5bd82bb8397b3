import type { IconName } from '@/components/ui/Icon';
import type { ReportCategory } from '@/domain/reports/report';

export const CATEGORY_ICONS: Record<ReportCategory, IconName> = {
  inspection: 'clipboard-outline',
  asBuiltQc: 'checkmark-done-outline',
  reconnaissance: 'compass-outline',
  safetyIssue: 'warning-outline',
  discrepancy: 'git-compare-outline',
  encroachment: 'home-outline',
};
