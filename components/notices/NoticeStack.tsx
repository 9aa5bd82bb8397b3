import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useIsTablet } from '@/hooks/useDevice';
import { useHasLargeText } from '@/hooks/useFontScale';

import type { Notice } from './notice';
import { NoticeCountButton } from './NoticeCountButton';
import { selectNoticeLayout } from './noticeLayout';
import { NoticeList } from './NoticeList';
import { NoticeSummary } from './NoticeSummary';

interface NoticeStackProps {
  /** The most important first. */
  notices: Notice[];
  /** Little of the view is visible, as above a sheet. */
  isViewSmall?: boolean;
}

/** Shows as much of `notices` as leaves the view visible. A press opens all of them in full. */
export function NoticeStack({
  notices,
  isViewSmall = false,
}: NoticeStackProps): ReactElement | null {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const warnings = notices.filter(({ severity }) => severity === 'warning');
  const statuses = notices.filter(({ severity }) => severity === 'status');
  const layout = selectNoticeLayout({
    warningCount: warnings.length,
    isViewSmall,
    hasIllustration: warnings.some(({ content }) => content !== undefined),
    isTablet: useIsTablet(),
    hasLargeText: useHasLargeText(),
  });

  if (notices.length === 0) {
    if (isDialogOpen) setIsDialogOpen(false);
    return null;
  }

  const topNotices = warnings.length > 0 ? warnings : statuses;
  const openDialog = (): void => setIsDialogOpen(true);
  const closeDialog = (): void => setIsDialogOpen(false);
  return (
    <>
      {layout === 'full' && <NoticeList notices={[...warnings, ...statuses]} />}
      {layout === 'summary' && (
        <>
          <NoticeSummary notices={warnings} hiddenSameSeverityCount={0} onPress={openDialog} />
          <NoticeList notices={statuses} />
        </>
      )}
      {layout === 'first' && (
        <NoticeSummary
          notices={topNotices.slice(0, 1)}
          hiddenSameSeverityCount={topNotices.length - 1}
          hiddenStatusCount={notices.length - topNotices.length}
          onPress={openDialog}
        />
      )}
      {layout === 'count' && <NoticeCountButton notices={topNotices} onPress={openDialog} />}
      {isDialogOpen && (
        <Dialog
          title={t(`notices.titles.${topNotices[0].severity}`)}
          onDismiss={closeDialog}
          buttons={<Button label={t('common.close')} variant="secondary" onPress={closeDialog} />}
        >
          <NoticeList notices={[...warnings, ...statuses]} />
        </Dialog>
      )}
    </>
  );
}
