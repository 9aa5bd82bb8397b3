import type { FakePortal } from '@/dev/portal/startFakePortal';
import type { TestUsername } from '@/dev/portal/testAccounts';
import type { BrowserSignIn } from '@/services/browserSignIn/browserSignIn';

export interface FakeBrowserSignIn extends BrowserSignIn {
  /** The test account that logs in next. Null closes the browser without logging in. */
  username: TestUsername | null;
}

export function createFakeBrowserSignIn(portal: FakePortal): FakeBrowserSignIn {
  const browser: FakeBrowserSignIn = {
    username: 'crew',
    keepsCookies: false,
    requestAuthorizationCode: async () =>
      browser.username === null ? null : portal.issueAuthorizationCode(browser.username),
    async endBrowserSession() {
      browser.username = null;
    },
  };
  return browser;
}
