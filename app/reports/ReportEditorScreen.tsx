import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportEditor } from '@/components/reports/ReportEditor';
import { ReportLoader } from '@/components/reports/ReportLoader';
import { Screen } from '@/components/ui/Screen';

import type { StackScreenProps } from '../navigation/routes';

export function ReportEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ReportEditor'>): ReactElement {
  const { t } = useTranslation();
  const { reportId } = route.params;
  return (
    <ReportLoader reportId={reportId} onBack={navigation.goBack}>
      {(report) => (
        <Screen title={t('reports.editor.title')} onBack={navigation.goBack}>
          <ReportEditor
            storedReport={report}
            onTakePhoto={() => navigation.navigate('Camera', { reportId })}
            onViewPhoto={(photoId) => navigation.navigate('PhotoViewer', { reportId, photoId })}
            onClose={navigation.goBack}
          />
        </Screen>
      )}
    </ReportLoader>
  );
}
