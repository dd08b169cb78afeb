import { AppError } from '@kilomile/domain';
import { SIGN_IN_CODE } from '@kilomile/test/app/memoryServer.js';
import {
  pressControl,
  renderApp,
  waitForIdleApp,
  typeText,
} from '@kilomile/test/app/renderApp.jsx';
import { screen } from '@testing-library/react-native';

async function requestCode(email = 'alex@example.com') {
  await typeText('Email', email);
  await pressControl('Send me a code');
}

async function enterCode(code) {
  await typeText('Six-digit code', code);
  await waitForIdleApp();
}

test('rejects a malformed address inline', async () => {
  await renderApp({ isSignedIn: false });

  await requestCode('alex@example');

  expect(screen.getByText('Enter an email address, like you@example.com.')).toBeOnTheScreen();
});

test('sends the address trimmed and in lower case', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await requestCode(' Name@Example.com ');

  expect(server.listRequestBodies('POST /auth/request-code')).toEqual([
    { email: 'name@example.com' },
  ]);
});

test('opens Today for a code pasted with a space', async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();

  await enterCode('123 456');

  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('does not open the tabs for an account without a profile', async () => {
  await renderApp({ isSignedIn: false, profile: null });
  await requestCode();

  await enterCode(SIGN_IN_CODE);

  expect(screen.queryByLabelText('Six-digit code')).toBeNull();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('shows a wrong code beside the field', async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();

  await enterCode('000000');

  expect(screen.getByText('That code isn’t right.')).toBeOnTheScreen();
});

test('clears a wrong code for the next attempt', async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();

  await enterCode('000000');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('says that signing in needs a connection', async () => {
  const { setIsOnline } = await renderApp({ isSignedIn: false });
  await setIsOnline(false);

  await requestCode();

  expect(screen.getByText(/^Signing in needs a connection/)).toBeOnTheScreen();
});

test('requests the code on Retry after being offline', async () => {
  const { setIsOnline } = await renderApp({ isSignedIn: false });
  await setIsOnline(false);
  await requestCode();
  await setIsOnline(true);

  await pressControl('Retry');

  expect(screen.getByText('Check your email')).toBeOnTheScreen();
});

describe('a failing download', () => {
  async function failDownload() {
    const { server } = await renderApp({ isSignedIn: false });
    server.setRoutes({
      'POST /sync': () => Promise.reject(new AppError('server_error', 'That failed.')),
    });
    await requestCode();
    await enterCode(SIGN_IN_CODE);
    return server;
  }

  test('can be reported to support', async () => {
    const server = await failDownload();

    await pressControl('Contact support');
    await pressControl('Send message');

    expect(server.listRequestBodies('POST /support')).toMatchObject([
      { screenName: 'Download', errorCode: 'server_error' },
    ]);
  });

  test('can be left by signing out', async () => {
    await failDownload();

    await pressControl('Sign out');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });
});
