export const auth = {
  tagline: 'See what is under your feet.',
  organizationUrl: 'Organisation URL (optional)',
  organizationUrlExample: 'yourcity.maps.arcgis.com',
  signIn: 'Sign in with organisation account',
  signOut: 'Sign out',
  tryDemo: 'Try demo',
  demoNote: 'The demo needs no account and no network.',
  confirmIdentity: {
    title: 'Is this your account?',
    message:
      'You are signing in as {{username}}. On a shared device, the browser may remember the previous person.',
    confirm: 'Yes, continue',
    reject: 'No, sign out',
  },
  signInFailed: 'Sign-in failed – check your organisation URL',
  sessionExpired: 'Your sign-in has expired. Your drafts are kept until you sign in again.',
} as const;
