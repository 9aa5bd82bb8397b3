import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { PackageStatus } from '@/domain/offline/offlinePackage';

export const APPEARANCE_BY_STATUS: Record<PackageStatus, { icon: IconName; tone: Tone }> = {
  queued: { icon: 'hourglass-outline', tone: 'neutral' },
  downloading: { icon: 'download-outline', tone: 'neutral' },
  ready: { icon: 'cloud-done-outline', tone: 'positive' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  stale: { icon: 'time-outline', tone: 'warning' },
};
