export interface Account {
  portalUrl: string;
  userId: string;
  username: string;
  isDemo: boolean;
}

export const DEMO_ACCOUNT: Account = {
  portalUrl: '',
  userId: 'demo',
  username: 'demo',
  isDemo: true,
};
