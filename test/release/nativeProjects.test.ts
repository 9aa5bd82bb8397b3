import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const NO_MAPS_KEYS = { GOOGLE_MAPS_IOS_API_KEY: '', GOOGLE_MAPS_ANDROID_API_KEY: '' };

/** Runs `expo prebuild` on a temporary copy of the app's configuration. It needs no native SDK. */
async function generateNativeProjects(environment) {
  const directory = mkdtempSync(path.join(tmpdir(), 'undersight-prebuild-'));
  const readText = (filePath) => readFileSync(path.join(directory, filePath), 'utf8');
  const readPlist = (filePath) => plist.parse(readText(`ios/Undersight/${filePath}`));
  try {
    for (const name of ['package.json', 'app.json', 'app.config.ts', 'assets', 'plugins']) {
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
      appDelegate: readText('ios/Undersight/AppDelegate.swift'),
      dataExtractionRules: readText('android/app/src/main/res/xml/data_extraction_rules.xml'),
      androidStrings: readText('android/app/src/main/res/values/strings.xml'),
      manifest,
      application,
      metadata,
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns the Expo modules that Gradle links, and the options that it links them with. */
function resolveAndroidModules() {
  const cliPath = require.resolve('expo/bin/autolinking');
  const output = execFileSync(process.execPath, [cliPath, 'resolve', '-p', 'android', '--json'], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

/** Gradle merges these into the app's manifest. Those of Maven dependencies are not visible here. */
function listModulePermissions() {
  return resolveAndroidModules()
    .modules.flatMap((module) => module.projects ?? [])
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((filePath) => [
      ...readFileSync(filePath, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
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

  it('adopts the scene life cycle, without which an iOS 27 SDK build does not launch', () => {
    expect(projects.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('keeps a phone in portrait', () => {
    expect(projects.infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  it('lets a tablet rotate, but not upside down, where expo-camera crops stills wrongly', () => {
    expect(projects.infoPlist['UISupportedInterfaceOrientations~ipad']).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });
});

describe('AndroidManifest.xml', () => {
  it('requests only the permissions that the app uses', () => {
    const permissionNames = new Set(listModulePermissions());
    for (const { $ } of projects.manifest['uses-permission']) {
      if ($['tools:node'] === 'remove') permissionNames.delete($['android:name']);
      else permissionNames.add($['android:name']);
    }

    const shortNames = [...permissionNames].map((name) => name.replace('android.permission.', ''));
    expect(shortNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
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

  it("excludes the app's files from a transfer to another device", () => {
    expect(projects.application.$['android:dataExtractionRules']).toBe(
      '@xml/data_extraction_rules',
    );
    expect(projects.dataExtractionRules).toMatch(/<device-transfer>.*<exclude domain="file"/s);
  });

  it('can be installed without a camera', () => {
    expect(projects.manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
  });

  it('registers the sign-in URL scheme', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(projects)).toContain('undersight');
  });
});

it('excludes the documents directory from iCloud backups', () => {
  expect(projects.appDelegate).toMatch(/isExcludedFromBackup = true.*return super\.application/s);
});

it('builds expo-camera from source, because its prebuilt library includes ML Kit', () => {
  expect(resolveAndroidModules().configuration.buildFromSource).toContain('expo-camera');
});

it('turns right-to-left layout off, which would swap west and east in the Nudge panel', () => {
  expect(projects.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(projects.androidStrings).toMatch(/"ExpoLocalization_supportsRTL"[^>]*>false</);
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
  const { appDelegate, metadata } = await generateNativeProjects({
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  });

  expect(appDelegate).toContain('GMSServices.provideAPIKey("ios-key")');
  expect(metadata['com.google.android.geo.API_KEY']).toBe('android-key');
});
