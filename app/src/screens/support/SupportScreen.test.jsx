import { AppError } from '@kilomile/domain';
import { pressControl, renderApp, typeText } from '@kilomile/test/app/renderApp.jsx';
import { screen } from '@testing-library/react-native';

const mockGetParams = jest.fn();

jest.mock('../../buildSettings.js', () => ({
  getBuildSettings: () => ({ supportEmail: 'help@a.example' }),
}));

// Stands in for the screens that open Support with their own params.
jest.mock('../today/TodayScreen.jsx', () => {
  const { Button } = jest.requireActual('../../components/index.js');

  function TodayScreen({ navigation }) {
    return <Button label="Help" onPress={() => navigation.navigate('Support', mockGetParams())} />;
  }
  return { TodayScreen };
});

function failRoute(server, route, code) {
  server.setRoutes({
    [route]() {
      throw new AppError(code, 'That failed.');
    },
  });
}

async function openSupport(params) {
  mockGetParams.mockReturnValue(params);
  const app = await renderApp();
  await pressControl('Help');
  return app;
}

async function openSupportFromSignInError(errorCode) {
  const app = await renderApp({ isSignedIn: false });
  failRoute(app.server, 'POST /auth/request-code', errorCode);
  await typeText('Email', 'sam@example.com');
  await pressControl('Send me a code');
  await pressControl('Contact support');
  return app;
}

test('sends the screen, code and request id of an error while signed out', async () => {
  const { server } = await openSupportFromSignInError('rate_limited');
  await typeText('Your email', 'sam@example.com');
  await typeText('Message', 'No code arrives.');

  await pressControl('Send message');

  expect(server.listRequestBodies('POST /support')).toEqual([
    {
      email: 'sam@example.com',
      message: 'No code arrives.',
      screenName: 'SignIn',
      errorCode: 'rate_limited',
      requestId: 'request-1',
    },
  ]);
});

test('shows the last request id when no error opened it', async () => {
  const { services } = await openSupport();

  expect(screen.getByText(services.api.getLastRequestId())).toBeOnTheScreen();
});

test('prefills the message param', async () => {
  await openSupport({ message: 'This reply is wrong.' });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('This reply is wrong.');
});

test('rejects an empty message inline', async () => {
  await openSupport();

  await pressControl('Send message');

  expect(screen.getByText('Tell us how we can help.')).toBeOnTheScreen();
});

test('confirms where the reply will go', async () => {
  await openSupport();
  await typeText('Message', 'Hello');

  await pressControl('Send message');

  expect(screen.getByText('Thanks. We’ll reply to alex\u200b@example.com.')).toBeOnTheScreen();
});

test('closes without a question after the message is sent', async () => {
  await openSupport();
  await typeText('Message', 'Hello');
  await pressControl('Send message');

  await pressControl('Done');

  expect(screen.queryByText('Message sent')).not.toBeOnTheScreen();
});

test('offers the mail app at once when the server is what failed', async () => {
  await openSupportFromSignInError('mail_failed');

  expect(screen.getByRole('button', { name: 'Use my mail app' })).toBeOnTheScreen();
});

test('passes the message and its context to the mail app after a failed send', async () => {
  const { server, services } = await openSupport({ screenName: 'Run', requestId: 'r1' });
  failRoute(server, 'POST /support', 'server_error');
  await typeText('Message', 'A&B');
  await pressControl('Send message');

  await pressControl('Use my mail app');

  expect(services.device.openUrl).toHaveBeenCalledWith(
    'mailto:help@a.example?subject=Kilomile%20support&body=Screen%3A%20Run%0ARequest%20ID%3A%20r1%0A%0AA%26B',
  );
});

test('asks before discarding a typed message', async () => {
  await openSupport();
  await typeText('Message', 'Hello');

  await pressControl('Back');

  expect(screen.getByText('Discard your message?')).toBeOnTheScreen();
});

test('closes once the message is discarded', async () => {
  await openSupport();
  await typeText('Message', 'Hello');
  await pressControl('Back');

  await pressControl('Discard');

  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});
