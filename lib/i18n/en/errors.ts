export const errors = {
  api: {
    insecurePortal: 'The address must start with https://, not http://.',
    unknownPortal: 'This is not an ArcGIS organisation that Undersight is set up for.',
    signInRejected: 'Your organisation did not accept the sign-in.',
    unreachable: 'The server cannot be reached. Check your connection.',
    timeout: 'The server took too long to answer.',
    invalidReply: 'The network sent an unexpected reply. It may need you to sign in to its Wi-Fi.',
    noAccess: 'Your account has no access to this.',
    notFound: 'It was removed, or is no longer shared with you.',
    rateLimited: 'The server is busy. Try again in a minute.',
    limitExceeded: 'This map is too large or has too many layers to open.',
    server: 'The map server reported a problem. Try again shortly.',
  },
  storage: {
    newerVersion:
      'Your data was saved by a newer version of Undersight. It has not been changed. Update the app to open it.',
    corrupt:
      'The data stored on this device is damaged. It has not been changed. Ask your GIS team before reinstalling, which would delete unsent reports.',
    diskFull: 'This device is out of storage. Free some space and try again.',
    unknown: 'That did not work on this device. Try again.',
  },
  unknownStorageFailure:
    'Undersight could not read its storage. Restart the device and try again. Reinstalling would delete unsent reports.',
  storageTitle: 'Cannot open your data',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your reports and offline maps are still on this device.',
} as const;
