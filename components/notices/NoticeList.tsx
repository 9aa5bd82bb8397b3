import { Fragment, type ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';

import { TONE_BY_SEVERITY, type Notice } from './notice';

function NoticeBanner({ severity, ...bannerProps }: Notice): ReactElement {
  const { icon, message, action } = bannerProps;
  const tone = TONE_BY_SEVERITY[severity];
  if (severity === 'status' && !action) {
    return <Badge tone={tone} icon={icon} label={message} className="self-start" />;
  }
  return <Banner tone={tone} {...bannerProps} />;
}

interface NoticeListProps {
  notices: Notice[];
  /** Shows a plain banner in place of a notice's `content`. */
  isBrief?: boolean;
}

/** Each notice with its buttons. */
export function NoticeList({ notices, isBrief = false }: NoticeListProps): ReactElement[] {
  return notices.map(({ content, ...notice }) => (
    <Fragment key={notice.message}>
      {content && !isBrief ? content : <NoticeBanner {...notice} />}
    </Fragment>
  ));
}
