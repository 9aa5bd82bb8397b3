import type { IconName } from '@/components/ui/Icon';
import type { MeasurementType } from '@/domain/measurement/measurementRecord';

export const TOOL_ICONS: Record<MeasurementType, IconName> = {
  guidance: 'navigate-outline',
  asBuilt: 'locate-outline',
  boundary: 'scan-outline',
  crossSection: 'git-commit-outline',
  distance: 'resize-outline',
};
