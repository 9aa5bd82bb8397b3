import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { ReportEditorState } from '@/hooks/useReportEditor';
import { useFormatter } from '@/hooks/useSettings';
import { describeError } from '@/lib/describeError';

/** Says that the report is sent, that a save failed, or that another draft is the open one. */
export function EditorBanner({ editor }: { editor: ReportEditorState }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { report, saveFailure, editDraft } = editor;

  if (report.sentAt) {
    const message = t('reports.editor.sentAt', { time: formatter.formatDateTime(report.sentAt) });
    return <Banner isFullWidth tone="positive" icon="checkmark-circle-outline" message={message} />;
  }
  if (saveFailure) {
    return (
      <Banner
        isFullWidth
        tone="danger"
        icon="alert-circle-outline"
        message={t('reports.editor.saveFailed', { cause: describeError(saveFailure.error) })}
        action={{ label: t('common.retry'), onPress: editDraft }}
      />
    );
  }
  if (report.isOpen) return null;
  return (
    <Banner
      isFullWidth
      tone="neutral"
      icon="information-circle-outline"
      message={t('reports.editor.notOpen')}
      action={{ label: t('reports.editor.makeOpen'), onPress: editDraft }}
    />
  );
}
