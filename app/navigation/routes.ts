import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Extent } from '@/contract/geometry';

export type TabRoutes = {
  MapLibrary: undefined;
  Reports: undefined;
  Receivers: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  MapDetail: { webMapId: string; title: string };
  ArView: { webMapId: string };
  ArGuide: undefined;
  Map2d: { webMapId: string; extent?: Extent };
  DownloadArea: { webMapId: string; extent?: Extent };
  /** Without `reportId` the photo goes to the open draft. `webMapId` selects the overlay. */
  Camera: { webMapId?: string; reportId?: string };
  ReportEditor: { reportId: string };
  PhotoViewer: { reportId: string; photoId: string };
};

export type StackScreenProps<RouteName extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  RouteName
>;

export type TabScreenProps = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes>,
  NativeStackScreenProps<StackRoutes>
>;
