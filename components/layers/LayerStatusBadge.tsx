import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { LayerState } from '@/domain/layers/layerData';

type LayerStatus = LayerState['status'];

const APPEARANCE_BY_STATUS: Record<LayerStatus, Pick<BadgeProps, 'tone' | 'icon'>> = {
  loading: { tone: 'warning', icon: 'hourglass-outline' },
  complete: { tone: 'positive', icon: 'checkmark' },
  cached: { tone: 'neutral', icon: 'time-outline' },
  partial: { tone: 'warning', icon: 'warning-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  notDownloaded: { tone: 'warning', icon: 'cloud-offline-outline' },
  hidden: { tone: 'warning', icon: 'eye-off-outline' },
  noAccess: { tone: 'warning', icon: 'lock-closed-outline' },
  unsupported: { tone: 'warning', icon: 'ban-outline' },
};

interface LayerStatusBadgeProps {
  status: LayerStatus;
  className?: string;
}

export function LayerStatusBadge({ status, className }: LayerStatusBadgeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Badge
      label={t(`layers.status.${status}`)}
      className={className}
      {...APPEARANCE_BY_STATUS[status]}
    />
  );
}
