import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';

import { TONE_BY_SEVERITY, type Notice } from './notice';

function NoticeView({ severity, content, ...bannerProps }: Notice): ReactElement {
  if (content) return content;
  const { icon, message, action } = bannerProps;
  const tone = TONE_BY_SEVERITY[severity];
  if (severity === 'status' && !action) {
    return <Badge tone={tone} icon={icon} label={message} className="self-start" />;
  }
  return <Banner tone={tone} {...bannerProps} />;
}

/** Each notice in full, with its buttons. */
export function NoticeList({ notices }: { notices: Notice[] }): ReactElement[] {
  return notices.map((notice) => <NoticeView key={notice.message} {...notice} />);
}
