import { AppError, createChatExchange, createUpsert } from '@kilomile/domain';
import { openChat, renderChat, sendMessage } from '@kilomile/test/app/renderChat.js';
import {
  pressControl,
  renderApp,
  waitForIdleApp,
  typeText,
} from '@kilomile/test/app/renderApp.jsx';
import { buildAccount } from '@kilomile/test/factories/athletes.js';
import { CONSENT } from '@kilomile/test/factories/chats.js';
import { fireEvent, screen } from '@testing-library/react-native';

const CHAT_ROUTE = 'POST /assistant/nutrition';

function buildExchangeChanges(date, requestId = 'earlier') {
  const request = { requestId, text: 'An earlier question' };
  const exchange = {
    assistant: 'nutrition',
    request,
    reply: { text: 'An earlier reply' },
    date,
    createdAt: `${date}T08:00:00.000Z`,
  };
  return createChatExchange(exchange).map((message) => createUpsert('chatMessage', message));
}

function rejectReply() {
  throw new AppError('model_invalid_reply', 'The answer didn’t come through.');
}

test('opens the Paywall for a free athlete', async () => {
  await renderApp();

  await pressControl('Open coach');

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test('has no composer before consent', async () => {
  await renderChat([]);

  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('asks for consent only once', async () => {
  const { restartApp } = await renderChat([]);
  await pressControl('Agree and continue');

  await restartApp();
  await pressControl('Open coach');

  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});

test('asks again if the earlier consent did not name Health data', async () => {
  const earlierConsent = createUpsert('notice', { id: 'model-consent', date: null });

  await renderChat([earlierConsent, ...buildExchangeChanges('2027-01-04')]);

  expect(screen.getByText(/Apple Health or Health Connect/)).toBeOnTheScreen();
});

test('offline, the coach says so and offers Retry', async () => {
  const { setIsOnline } = await renderApp({ isPremium: true });
  await setIsOnline(false);

  await pressControl('Open coach');

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('sends a chip with its intent', async () => {
  const { server } = await renderChat();

  await pressControl('What’s left today?');

  expect(server.listRequestBodies(CHAT_ROUTE)[0].intent).toEqual({ type: 'showRemaining' });
});

test('turns the answer to a follow-up question into a proposal', async () => {
  await renderChat();
  await sendMessage('swap the chicken');

  await pressControl('Turkey breast, cooked');

  expect(screen.getByLabelText(/^Add Turkey breast, cooked/)).toBeOnTheScreen();
});

test('repeats the request id when a failed message is retried', async () => {
  const { server } = await renderChat();
  server.setRoutes({ [CHAT_ROUTE]: rejectReply });
  await sendMessage();

  await pressControl('Retry');

  const [firstBody, secondBody] = server.listRequestBodies(CHAT_ROUTE);
  expect(secondBody).toEqual(firstBody);
});

test('keeps a failed message deleted when another is sent at once', async () => {
  const { server } = await renderChat();
  server.setRoutes({ [CHAT_ROUTE]: rejectReply });
  await sendMessage('A mistake');

  fireEvent.press(screen.getByRole('button', { name: 'Delete message' }));
  await pressControl('What’s left today?');

  expect(screen.queryByText('A mistake')).toBeNull();
});

test('opens Support with the reported reply', async () => {
  await renderChat([CONSENT, ...buildExchangeChanges('2027-01-04')]);

  await pressControl('Report this reply');

  expect(screen.getByDisplayValue(/An earlier reply/)).toBeOnTheScreen();
});

test('keeps a message that was sent offline across a restart', async () => {
  const { restartApp, setIsOnline } = await renderChat();
  await setIsOnline(false);
  await sendMessage();
  await restartApp();
  await setIsOnline(true);
  await openChat();

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Apply' })).toBeOnTheScreen();
});

test('sends a message that failed offline once the phone reconnects', async () => {
  const { setIsOnline } = await renderChat();
  await setIsOnline(false);
  await sendMessage();

  await setIsOnline(true);

  expect(screen.queryByText('You’re offline')).toBeNull();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeOnTheScreen();
});

test('forgets a failed message whose reply arrived by sync', async () => {
  const { server, restartApp, setClock } = await renderChat();
  server.setRoutes({ [CHAT_ROUTE]: rejectReply });
  await sendMessage();
  const [{ requestId }] = server.listRequestBodies(CHAT_ROUTE);
  server.saveChanges(buildExchangeChanges('2027-01-04', requestId));
  await restartApp();

  await setClock({ now: '2027-01-25T09:00:00.000Z' });
  await restartApp();
  await openChat();

  expect(screen.queryByText('This wasn’t answered.')).toBeNull();
});

test('shows the typing indicator while it polls', async () => {
  const { server } = await renderChat();
  server.setRoutes({ [CHAT_ROUTE]: () => ({ status: 'pending' }) });
  await sendMessage();

  await waitForIdleApp(3000);

  expect(screen.getByRole('progressbar', { name: 'Writing a reply' })).toBeOnTheScreen();
});

test('stops polling after 60 s', async () => {
  const { server } = await renderChat();
  server.setRoutes({ [CHAT_ROUTE]: () => ({ status: 'pending' }) });
  await sendMessage();

  await waitForIdleApp(61_000);

  expect(screen.getByText('Code: model_timeout')).toBeOnTheScreen();
});

test('refuses a message of 1,001 characters inline', async () => {
  await renderChat();

  await sendMessage('a'.repeat(1001));

  expect(screen.getByText('A message can be up to 1000 characters.')).toBeOnTheScreen();
});

test('keeps the draft when the chat closes', async () => {
  await renderChat();
  await typeText('Message', 'Half a thought');

  await pressControl('Close');
  await pressControl('Open nutrition assistant');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('loads messages from before the preloaded weeks on request', async () => {
  const { restartApp } = await renderChat([CONSENT, ...buildExchangeChanges('2026-06-01')]);
  await restartApp();
  await openChat();

  await pressControl('Show earlier messages');

  expect(screen.getByText('An earlier reply')).toBeOnTheScreen();
});

test('keeps the chat readable after premium lapses', async () => {
  const account = buildAccount({ premiumExpiresAt: '2027-01-03T00:00:00.000Z' });

  await renderChat([
    CONSENT,
    createUpsert('account', account),
    ...buildExchangeChanges('2027-01-02'),
  ]);

  expect(screen.getByText('An earlier reply')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('sends the transcript of a recording', async () => {
  await renderChat();
  await pressControl('Record a message');

  await pressControl('Send recording');

  expect(screen.getByText('Why are my calories different today?')).toBeOnTheScreen();
});

test('ends a recording after 45 s', async () => {
  const { server } = await renderChat();
  await pressControl('Record a message');

  await waitForIdleApp(45_000);

  expect(server.listRequestBodies('POST /assistant/transcribe')).toHaveLength(1);
});

test.each(['Cancel recording', 'Close'])('discards a recording on %s', async (buttonName) => {
  const { server, services } = await renderChat();
  await pressControl('Record a message');

  await pressControl(buttonName);

  expect(services.recorder.isRecording).toBe(false);
  expect(server.listRequestBodies('POST /assistant/transcribe')).toEqual([]);
});

test('offers typing when the microphone is denied', async () => {
  const { services } = await renderChat();
  services.recorder.isPermitted = false;

  await pressControl('Record a message');

  expect(screen.getByText('Type your message instead.')).toBeOnTheScreen();
});
