import type { IconName } from '@/components/ui/Icon';

/** What the buttons of the AR view do. A bar, or the menu for large text, shows each one. */
export const AR_ACTIONS = {
  refresh: { icon: 'refresh-outline', labelKey: 'common.refresh' },
  layers: { icon: 'layers-outline', labelKey: 'layers.title' },
  camera: { icon: 'camera-outline', labelKey: 'reports.camera.title' },
  nudge: { icon: 'move-outline', labelKey: 'positioning.nudge.title' },
  map2d: { icon: 'map-outline', labelKey: 'ar.map2d' },
  tools: { icon: 'construct-outline', labelKey: 'tools.title' },
  nearby: { icon: 'list-outline', labelKey: 'tools.names.nearby' },
  menu: { icon: 'ellipsis-horizontal', labelKey: 'ar.menu' },
} as const satisfies Record<string, { icon: IconName; labelKey: string }>;

export type ArAction = keyof typeof AR_ACTIONS;

export type ArActionHandlers = Record<ArAction, () => void>;
