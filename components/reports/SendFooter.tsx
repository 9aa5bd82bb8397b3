import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LiveText } from '@/components/ui/LiveText';
import { ScreenFooter } from '@/components/ui/Screen';
import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';
import { useSendReport } from '@/hooks/useReportActions';
import type { ReportEditorState } from '@/hooks/useReportEditor';
import { i18n } from '@/lib/i18n/i18n';
import { describeSendBlocker } from '@/lib/reports/describeReport';

function describeStatus({ report, sendBlocker, saveFailure }: ReportEditorState): {
  icon: IconName;
  text: string;
} {
  if (sendBlocker) {
    return { icon: 'information-circle-outline', text: describeSendBlocker(sendBlocker) };
  }
  if (saveFailure) return { icon: 'alert-circle-outline', text: i18n.t('reports.badges.unsaved') };
  return report.status === 'sent'
    ? { icon: 'lock-closed-outline', text: i18n.t('reports.editor.readOnly') }
    : { icon: 'checkmark-circle-outline', text: i18n.t('reports.editor.saved') };
}

export function SendFooter({ editor }: { editor: ReportEditorState }): ReactElement {
  const { t } = useTranslation();
  const { report, sendBlocker } = editor;
  const sendReport = useSendReport(report.id);
  const { icon, text } = describeStatus(editor);
  const hasLargeText = useHasLargeTextOnPhone();
  return (
    <ScreenFooter isWide>
      <View className="flex-1 flex-row items-center gap-1.5">
        {!hasLargeText && <Icon name={icon} size={20} color="text-muted" />}
        <LiveText variant="caption" color="text-muted" className="flex-1">
          {text}
        </LiveText>
      </View>
      <Button
        label={t(report.status === 'sent' ? 'reports.sending.sendAgain' : 'reports.sending.send')}
        icon="send-outline"
        isDisabled={sendBlocker !== null}
        isBusy={sendReport.isPending}
        onPress={() => {
          Keyboard.dismiss();
          sendReport.run();
        }}
        className={hasLargeText ? 'w-28' : 'min-w-36'}
      />
    </ScreenFooter>
  );
}
