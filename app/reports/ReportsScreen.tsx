import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportList } from '@/components/reports/ReportList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useCreateDraft } from '@/hooks/useReportActions';
import { useReports } from '@/hooks/useReports';

import type { TabScreenProps } from '../navigation/routes';

function ReportsContent({ onOpen }: { onOpen(reportId: string): void }): ReactElement {
  const { t } = useTranslation();
  const { data: reports, status, error, refetch } = useReports();
  if (reports?.length) return <ReportList reports={reports} onOpen={onOpen} />;
  return (
    <ScreenBody>
      {status === 'pending' && <SkeletonCards cardCount={3} />}
      {status === 'error' && (
        <ErrorState title={t('reports.loadFailed')} error={error} onRetry={refetch} />
      )}
      {status === 'success' && (
        <EmptyState
          icon="document-text-outline"
          title={t('reports.empty.title')}
          message={t('reports.empty.message')}
        />
      )}
    </ScreenBody>
  );
}

export function ReportsScreen({ navigation }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const openReport = (reportId: string): void => navigation.navigate('ReportEditor', { reportId });
  const createDraft = useCreateDraft(openReport);
  return (
    <Screen title={t('common.tabs.Reports')}>
      <ReportsContent onOpen={openReport} />
      <View className="w-full max-w-md self-center px-4 pb-4 pt-2">
        <Button label={t('reports.newReport')} icon="add" onPress={createDraft.run} />
      </View>
    </Screen>
  );
}
