export const permissions = {
  continue: 'Continue',
  openSettings: 'Open settings',
  camera: {
    title: 'Use your camera',
    reason: 'Undersight draws buried assets over the camera view and takes photos for reports.',
    deniedTitle: 'Camera access is off',
    deniedReason:
      'Undersight needs the camera to show assets in AR and to take photos. Allow it in your device settings.',
  },
  location: {
    title: 'Use your location',
    reason:
      'Your precise location puts each asset where it really lies. It is used only while the app is open.',
    deniedTitle: 'Precise location is off',
    deniedReason:
      'Without your precise location, assets cannot be placed around you. Allow it in your device settings.',
  },
  bluetooth: {
    title: 'Use Bluetooth',
    reason: 'Undersight finds and connects to your GNSS receiver over Bluetooth.',
    deniedTitle: 'Bluetooth access is off',
    deniedReason:
      'Undersight needs Bluetooth to find and connect to a GNSS receiver. Allow it in your device settings.',
  },
} as const;
