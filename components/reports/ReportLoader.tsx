import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import type { Report } from '@/domain/reports/report';
import { useReport } from '@/hooks/useReports';

interface ReportLoaderProps {
  reportId: string;
  onBack(): void;
  children(report: Report): ReactElement;
}

/** Shows a screen for the loading, failed and deleted states, and otherwise `children`. */
export function ReportLoader({ reportId, onBack, children }: ReportLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { data: report, status, error, refetch } = useReport(reportId);
  if (report) return children(report);
  return (
    <Screen title={t('reports.editor.title')} onBack={onBack}>
      <ScreenBody>
        {status === 'pending' && <SkeletonCards cardCount={3} />}
        {status === 'error' && (
          <ErrorState title={t('reports.editor.loadFailed')} error={error} onRetry={refetch} />
        )}
        {status === 'success' && (
          <EmptyState
            icon="trash-outline"
            title={t('reports.editor.missingTitle')}
            message={t('reports.editor.missingMessage')}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
