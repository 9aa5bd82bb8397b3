import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { COLORS } from '@/constants/theme';

import { ArGuideScreen } from '../ar/ArGuideScreen';
import { ArViewScreen } from '../ar/ArViewScreen';
import { DownloadAreaScreen } from '../maps/DownloadAreaScreen';
import { Map2dScreen } from '../maps/Map2dScreen';
import { MapDetailScreen } from '../maps/MapDetailScreen';
import { CameraScreen } from '../reports/CameraScreen';
import { PhotoViewerScreen } from '../reports/PhotoViewerScreen';
import { ReportEditorScreen } from '../reports/ReportEditorScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.background, primary: COLORS.primary },
};

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, a drag to the right anywhere on a map, a slider or a photo would go back.
  fullScreenGestureEnabled: false,
};

export function StackNavigator(): ReactElement {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="MapDetail" component={MapDetailScreen} />
        <Stack.Screen name="ArView" component={ArViewScreen} />
        <Stack.Screen name="ArGuide" component={ArGuideScreen} />
        <Stack.Screen name="Map2d" component={Map2dScreen} />
        <Stack.Screen name="DownloadArea" component={DownloadAreaScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="ReportEditor" component={ReportEditorScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
