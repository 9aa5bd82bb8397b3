import type { ReactElement } from 'react';

import type { BannerProps } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';

/** A message over the camera or the map. */
export interface Notice extends Pick<BannerProps, 'message' | 'action' | 'closeAction'> {
  /** A warning says that the picture may mislead. A status is a fact about it. */
  severity: 'warning' | 'status';
  icon: IconName;
  /** Replaces the plain banner wherever the notice is shown in full. */
  content?: ReactElement;
}

export const TONE_BY_SEVERITY = { warning: 'warning', status: 'overlay' } as const;

export function createWarning(message: string, icon: IconName = 'warning-outline'): Notice {
  return { severity: 'warning', icon, message };
}
