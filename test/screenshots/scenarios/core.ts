import {
  openAr,
  openDemoMap,
  openMap,
  openTab,
  pressButton,
  signIn,
  waitForLayers,
  waitForText,
} from '../../support/previewActions';
import type { Scenario } from '../scenario';
import { waitForImages } from '../waitUntilDrawn';

const LONG_MAP_TITLE =
  'Bernard Avenue to Lakeshore Road watermain replacement, phases 2 and 3 (issued for construction)';

const signInScenario: Scenario = {
  name: 'sign-in',
  async run({ page, captureState }) {
    await captureState('sign-in');
    await page.getByLabel('Organisation URL (optional)').fill('http://yourcity.maps.arcgis.com');
    await pressButton(page, 'Sign in with organisation account');
    await waitForText(page, 'Sign-in failed');
    await captureState('sign-in-failed');
    await page.getByLabel('Organisation URL (optional)').clear();
    await signIn(page, 'newstarter');
    await waitForText(page, 'No web maps shared with you.');
    await captureState('library-empty');
  },
};

const libraryScenario: Scenario = {
  name: 'library',
  async run({ page, backendUrl, captureState, updateSimulator }) {
    const heldRoutes: { abort(): Promise<void> }[] = [];
    await page.route(`${backendUrl}/maps*`, (route) => void heldRoutes.push(route));
    await signIn(page);
    await captureState('library-loading');
    await Promise.allSettled(heldRoutes.map((route) => route.abort()));
    await waitForText(page, 'Cannot load your maps');
    await captureState('library-error');
    await page.unrouteAll();
    await page.getByLabel('Search maps').fill('harbour');
    await waitForText(page, 'No matches');
    await captureState('library-no-matches');
    await pressButton(page, 'Show all maps');
    await waitForText(page, 'Downtown utilities');
    await captureState('library', () => waitForImages(page, 4));
    await updateSimulator({ isOnline: false });
    await captureState('library-offline');
    await updateSimulator({ isOnline: true });
    await openMap(page);
    await captureState('map-detail');
    await captureState('map-detail-no-access', () =>
      page.getByText('No access').scrollIntoViewIfNeeded(),
    );
  },
};

const longTitleScenario: Scenario = {
  name: 'long-title',
  async run({ page, portal, backendUrl, captureState }) {
    portal.publishWebMap({ title: LONG_MAP_TITLE, layers: [], modifiedAt: new Date() });
    await signIn(page);
    await captureState('library-long-title', () => waitForImages(page, 5));
    await page.route(`${backendUrl}/maps/*`, () => undefined);
    await page.getByRole('button', { name: LONG_MAP_TITLE }).click();
    await captureState('map-detail-loading');
    await waitForText(page, 'Cannot open this map');
    await captureState('map-detail-error');
    await page.unrouteAll();
    await pressButton(page, 'Retry');
    await waitForText(page, 'This map has no layers');
    await captureState('map-detail-no-layers');
  },
};

const storageFailureScenario: Scenario = {
  name: 'storage-failure',
  async run({ page, captureState }) {
    // In a browser, expo-sqlite opens its databases in a worker.
    await page.addInitScript('delete globalThis.Worker');
    await page.reload();
    await waitForText(page, 'Cannot open your data');
    await captureState('storage-failure');
  },
};

const settingsScenario: Scenario = {
  name: 'settings',
  options: { simulator: { hasMotionSensors: false } },
  async run({ page, captureState }) {
    await signIn(page);
    await openMap(page);
    await captureState('map-detail-without-ar');
    await pressButton(page, 'Back');
    await openTab(page, 'Settings');
    await captureState('settings');
    await page.getByLabel('Default pipe depth').fill('12');
    await captureState('settings-invalid-depth', () =>
      page
        .getByLabel('Default pipe depth')
        .evaluate((field) => field.scrollIntoView({ block: 'center' })),
    );
    await captureState('settings-privacy', () =>
      page.getByText(/^Undersight \d/).scrollIntoViewIfNeeded(),
    );
    await pressButton(page, 'Sign out');
    await captureState('settings-sign-out');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'How to read the overlay');
    for (const topic of ['trace', 'band', 'depth', 'align']) {
      await captureState(`guide-${topic}`);
      await pressButton(page, /^(Next|Done)$/);
    }
  },
};

const arScenario: Scenario = {
  name: 'ar',
  async run({ page, portal, captureState, updateSimulator }) {
    await signIn(page);
    await openMap(page);
    portal.failLayer('Valves');
    await openAr(page);
    await waitForLayers(page);
    await pressButton(page, 'Layers');
    await captureState('ar-layers-failed');
    portal.restoreLayer('Valves');
    await pressButton(page, 'Close');
    await pressButton(page, 'Refresh');
    await waitForText(page, '8 of 9');
    await captureState('ar');
    await updateSimulator({ deviceAccuracyM: 9 });
    await waitForText(page, 'Low accuracy');
    await captureState('ar-low-accuracy');
    await updateSimulator({ hasMotionSensors: false });
    await waitForText(page, 'until the compass responds');
    await captureState('ar-no-heading');
    await updateSimulator({ hasDeviceFix: false });
    await waitForText(page, 'until your position is known');
    await captureState('ar-no-position');
  },
};

const demoScenario: Scenario = {
  name: 'demo',
  async run({ page, captureState }) {
    await pressButton(page, 'Try demo');
    await waitForText(page, 'Demo street');
    await captureState('demo-library');
    await openMap(page, 'Demo street');
    await captureState('demo-map-detail');
    await openAr(page);
    await waitForLayers(page);
    await captureState('demo-ar');
  },
};

const permissionsScenario: Scenario = {
  name: 'permissions',
  options: {
    simulator: {
      permissions: { camera: 'undetermined', location: 'denied', bluetooth: 'granted' },
    },
  },
  async run({ page, captureState }) {
    await openDemoMap(page);
    await pressButton(page, 'Open AR');
    await captureState('demo-guide');
    await pressButton(page, 'Skip');
    await captureState('ar-camera-permission');
    await pressButton(page, 'Continue');
    await captureState('ar-location-denied');
    await pressButton(page, 'Continue without location');
    await waitForLayers(page);
    await captureState('demo-ar-without-location');
  },
};

export const scenarios = [
  signInScenario,
  libraryScenario,
  longTitleScenario,
  storageFailureScenario,
  settingsScenario,
  arScenario,
  demoScenario,
  permissionsScenario,
];
