import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenBody } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/Switch';
import type { Report } from '@/domain/reports/report';
import { useIsTablet } from '@/hooks/useDevice';
import { useDeleteReport, useRemoveItem } from '@/hooks/useReportActions';
import { useReportEditor, type ReportEditorState } from '@/hooks/useReportEditor';

import { DraftFields } from './DraftFields';
import { EditorBanner } from './EditorBanner';
import { ItemSections } from './ItemSections';
import { PhotoSection } from './PhotoSection';
import { SendFooter } from './SendFooter';
import { SentFields } from './SentFields';

interface ReportEditorProps {
  storedReport: Report;
  onTakePhoto(): void;
  onViewPhoto(photoId: string): void;
  onClose(): void;
}

function GisDataCard({ editor }: { editor: ReportEditorState }): ReactElement | null {
  const { t } = useTranslation();
  const { report, editDraft } = editor;
  const hint = t('reports.editor.attachGisDataHint');
  if (report.status === 'sent' && !report.isGisDataAttached) return null;
  return (
    <Card>
      {report.status === 'sent' ? (
        <ListRow title={t('reports.editor.gisDataAttached')} subtitle={hint} />
      ) : (
        <SwitchRow
          label={t('reports.editor.attachGisData')}
          hint={hint}
          isOn={report.isGisDataAttached}
          onChange={(isGisDataAttached) => editDraft({ isGisDataAttached })}
        />
      )}
    </Card>
  );
}

export function ReportEditor({
  storedReport,
  onTakePhoto,
  onViewPhoto,
  onClose,
}: ReportEditorProps): ReactElement {
  const { t } = useTranslation();
  const editor = useReportEditor(storedReport);
  const { report } = editor;
  const removeItem = useRemoveItem(report.id);
  const deleteReport = useDeleteReport(onClose);
  const isDraft = report.status === 'draft';
  const onRemove = isDraft ? removeItem : undefined;
  const isTablet = useIsTablet();

  const fields = isDraft ? (
    <DraftFields fields={report} onChange={editor.editDraft} />
  ) : (
    <SentFields fields={report} />
  );
  const attachments = (
    <>
      <ItemSections
        features={report.features}
        measurements={report.measurements}
        onRemove={onRemove}
      />
      {(isDraft || report.photos.length > 0) && (
        <PhotoSection
          photos={report.photos}
          encodedByteCount={editor.encodedByteCount}
          onView={onViewPhoto}
          onRemove={onRemove}
          onTakePhoto={isDraft ? onTakePhoto : undefined}
        />
      )}
      <GisDataCard editor={editor} />
      <Button
        label={t('reports.deletion.action')}
        icon="trash-outline"
        variant="dangerText"
        onPress={() => deleteReport({ ...report, photoCount: report.photos.length })}
      />
    </>
  );

  return (
    <>
      <EditorBanner editor={editor} />
      {isTablet ? (
        // Each column scrolls by itself, so the notes stay beside a long measurement.
        <View className="w-full max-w-7xl flex-1 flex-row self-center">
          <View className="flex-1">
            <ScreenBody>{fields}</ScreenBody>
          </View>
          <View className="-ml-4 flex-1">
            <ScreenBody>{attachments}</ScreenBody>
          </View>
        </View>
      ) : (
        <ScreenBody>
          {fields}
          {attachments}
        </ScreenBody>
      )}
      <SendFooter editor={editor} />
    </>
  );
}
