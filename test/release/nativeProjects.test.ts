import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const NO_MAPS_KEYS = { GOOGLE_MAPS_IOS_API_KEY: '', GOOGLE_MAPS_ANDROID_API_KEY: '' };

/** Runs `expo prebuild` on a temporary copy of the app's configuration. It needs no native SDK. */
async function generateNativeProjects(environment) {
  const directory = mkdtempSync(path.join(tmpdir(), 'undersight-prebuild-'));
  const readPlist = (filePath) =>
    plist.parse(readFileSync(path.join(directory, 'ios/Undersight', filePath), 'utf8'));
  try {
    for (const name of ['package.json', 'app.json', 'app.config.ts', 'assets']) {
      cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
      cwd: directory,
      stdio: 'pipe',
      env: { ...process.env, ...environment, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
    );
    const [application] = manifest.application;
    const metadata = Object.fromEntries(
      application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
    );
    return {
      infoPlist: readPlist('Info.plist'),
      expoPlist: readPlist('Supporting/Expo.plist'),
      manifest,
      application,
      metadata,
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

let projects;
beforeAll(async () => {
  projects = await generateNativeProjects(NO_MAPS_KEYS);
});

describe('Info.plist', () => {
  it('explains each permission that the app uses', () => {
    const explanation = expect.stringMatching(/^Undersight /);

    expect(projects.infoPlist).toMatchObject({
      NSBluetoothAlwaysUsageDescription: explanation,
      NSCameraUsageDescription: explanation,
      NSLocationWhenInUseUsageDescription: explanation,
      NSMotionUsageDescription: explanation,
    });
  });

  it('declares no microphone, photo library, Face ID or background access', () => {
    const unusedKeyPattern = /Microphone|PhotoLibrary|FaceID|LocationAlways|BackgroundModes/;

    expect(Object.keys(projects.infoPlist).filter((key) => unusedKeyPattern.test(key))).toEqual([]);
  });

  it('registers the sign-in URL scheme', () => {
    expect(projects.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('undersight');
  });

  it('lets a tablet rotate', () => {
    expect(projects.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  });
});

describe('AndroidManifest.xml', () => {
  it('requests only the permissions that the app uses', () => {
    const permissionNames = projects.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('turns cloud backup off', () => {
    expect(projects.application.$['android:allowBackup']).toBe('false');
  });

  it('registers the sign-in URL scheme', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(projects)).toContain('undersight');
  });
});

it('turns over-the-air updates off on both platforms', () => {
  expect(projects.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(projects.metadata['expo.modules.updates.ENABLED']).toBe('false');
});

it('writes no Maps key when none is configured', () => {
  expect(projects.infoPlist.GMSApiKey).toBeUndefined();
  expect(projects.metadata['com.google.android.geo.API_KEY']).toBeUndefined();
});

it('writes the Maps keys of the build environment', async () => {
  const { infoPlist, metadata } = await generateNativeProjects({
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  });

  expect(infoPlist.GMSApiKey).toBe('ios-key');
  expect(metadata['com.google.android.geo.API_KEY']).toBe('android-key');
});
