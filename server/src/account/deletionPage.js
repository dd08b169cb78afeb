import { SUBSCRIPTION_URLS } from '@kilomile/domain';

/** Google Play requires a web page where someone without the app can ask for deletion. */
export function renderDeletionPage(supportEmail) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Delete your Kilomile account</title>
    <style>
      body { max-width: 36rem; margin: 2rem auto; padding: 0 1.25rem; font: 1rem/1.5 system-ui, sans-serif; }
      h1 { line-height: 1.2; }
      h2 { margin: 1.75rem 0 0; font-size: 1.125rem; }
      p { margin: 0.25rem 0 0; }
    </style>
  </head>
  <body>
    <h1>Delete your Kilomile account</h1>
    <p>Deleting removes your email address, profile, plans, workouts, runs, meals, chats and streak. It can’t be undone.</p>

    <h2>In the app</h2>
    <p>Open Profile and tap Delete account. Everything is removed at once.</p>

    <h2>Without the app</h2>
    <p>Email <a href="mailto:${supportEmail}?subject=Delete%20my%20account">${supportEmail}</a> from the address you sign in with. We’ll reply to confirm, then delete the account.</p>

    <h2>If you have Premium</h2>
    <p>Deleting your account doesn’t stop the store’s payments. Cancel first in <a href="${SUBSCRIPTION_URLS.appStore}">the App Store</a> or <a href="${SUBSCRIPTION_URLS.playStore}">Google Play</a>.</p>
  </body>
</html>
`;
}
