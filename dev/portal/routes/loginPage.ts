import escapeHtml from 'escape-html';

import { TEST_ACCOUNTS, TEST_PASSWORD } from '../testAccounts';

/** The page stands for the organisation's own site, so it does not use the app's theme. */
const STYLE_SHEET = `
  * { box-sizing: border-box; }
  body { margin: 0; background: #EEF2F6; color: #1D2733; font: 16px/1.4 system-ui, sans-serif; }
  header { padding: 20px 24px; background: #14395B; color: #FFFFFF; text-align: center; }
  header strong { display: block; font-size: 20px; }
  main { max-width: 420px; margin: 0 auto; padding: 16px; }
  section { margin-bottom: 16px; padding: 20px; border-radius: 8px; background: #FFFFFF;
    box-shadow: 0 1px 3px #14395B33; }
  h1 { margin: 0; font-size: 20px; }
  h2 { margin: 0; font-size: 16px; }
  label { display: block; margin: 14px 0 4px; font-weight: 600; }
  input, button { width: 100%; min-height: 48px; padding: 0 12px; border-radius: 6px; font: inherit; }
  input { border: 1px solid #7A8896; }
  button { margin-top: 20px; border: 0; background: #0B62B0; color: #FFFFFF; font-weight: 600; }
  a { display: block; margin-bottom: -12px; padding: 13px; color: #0B62B0; text-align: center; }
  dl { display: grid; grid-template-columns: auto 1fr; gap: 8px 12px; align-items: baseline; }
  dd { margin: 0; color: #4F5D6B; font-size: 14px; }
  code { padding: 2px 6px; border-radius: 4px; background: #EEF2F6; font-size: 14px; }
  [role=alert] { margin: 12px 0 0; padding: 12px; border-radius: 6px; background: #FDECEA;
    color: #8F1D14; }`;

const ACCOUNT_LIST = Object.values(TEST_ACCOUNTS)
  .map(({ username, description }) => `<dt><code>${username}</code></dt><dd>${description}</dd>`)
  .join('');

/** `rejectedUsername` is set after a failed attempt. The form posts to the page's own URL. */
export function renderLoginPage(cancelUrl: string, rejectedUsername?: string): string {
  const alert = '<p role="alert">Invalid username or password.</p>';
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>City of Lakeview GIS</title>
  <style>${STYLE_SHEET}</style>
</head>
<body>
  <header><strong>City of Lakeview GIS</strong>Development portal</header>
  <main>
    <section>
      <h1>Continue to Undersight</h1>
      ${rejectedUsername === undefined ? '' : alert}
      <form method="post">
        <label for="username">Username</label>
        <input id="username" name="username" value="${escapeHtml(rejectedUsername ?? '')}"
          autocomplete="username" autocapitalize="none" required autofocus>
        <label for="password">Password</label>
        <input id="password" name="password" type="password" autocomplete="current-password" required>
        <button type="submit">Sign in</button>
      </form>
      <a href="${escapeHtml(cancelUrl)}">Cancel</a>
    </section>
    <section>
      <h2>Test accounts</h2>
      <dl>${ACCOUNT_LIST}</dl>
      They all use the password <code>${TEST_PASSWORD}</code>
    </section>
  </main>
</body>
</html>`;
}
