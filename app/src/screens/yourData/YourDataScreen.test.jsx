import { AppError } from '@kilomile/domain';
import { pressControl, renderApp } from '@kilomile/test/app/renderApp.jsx';
import { screen } from '@testing-library/react-native';
import { readCredentials } from '../../stores/credentials.js';

jest.mock('../today/TodayScreen.jsx', () => {
  const { Button } = jest.requireActual('../../components/index.js');

  function TodayScreen({ navigation }) {
    return <Button label="Your data" onPress={() => navigation.navigate('YourData')} />;
  }
  return { TodayScreen };
});

async function openYourData(options) {
  const app = await renderApp(options);
  await pressControl('Your data');
  return app;
}

async function deleteAccount() {
  await pressControl('Delete account');
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

function failDeletion(server, code) {
  server.setRoutes({
    'DELETE /account'() {
      throw new AppError(code, 'That failed.');
    },
  });
}

describe('export', () => {
  test('shares everything as a JSON file', async () => {
    const { server, services } = await openYourData();
    server.setRoutes({ 'GET /account/export': () => ({ records: {} }) });

    await pressControl('Export everything as JSON');

    expect(services.shareService.shareFile).toHaveBeenCalledWith({
      fileName: 'kilomile-2027-01-04.json',
      mimeType: 'application/json',
      text: '{"records":{}}',
    });
  });

  test('shares the training log as a CSV file with a byte order mark', async () => {
    const { server, services } = await openYourData();
    server.setRoutes({ 'GET /account/training-log': () => 'Date,Session\n' });

    await pressControl('Export training log as CSV');

    expect(services.shareService.shareFile).toHaveBeenCalledWith({
      fileName: 'kilomile-training-log-2027-01-04.csv',
      mimeType: 'text/csv',
      text: '\uFEFFDate,Session\n',
    });
  });

  test('shows the offline sheet without a connection', async () => {
    const { setIsOnline } = await openYourData();
    await setIsOnline(false);

    await pressControl('Export everything as JSON');

    expect(screen.getByText('Code: offline')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('tells a subscriber that payments continue', async () => {
    await openYourData({ isPremium: true });

    await pressControl('Delete account');

    expect(screen.getByText('Cancel your subscription first')).toBeOnTheScreen();
  });

  test('sends nothing before the confirmation', async () => {
    const { server } = await openYourData();
    await pressControl('Delete account');

    await pressControl('Delete my account');

    expect(server.listRequestBodies('DELETE /account')).toHaveLength(0);
  });

  test('removes the database from the phone', async () => {
    const { services } = await openYourData();

    await deleteAccount();

    expect(services.database.filesByName.size).toBe(0);
  });

  test('removes the token from the phone', async () => {
    const { services } = await openYourData();

    await deleteAccount();

    expect(await readCredentials(services.secureStore)).toBeNull();
  });

  test('cancels the pending reminders', async () => {
    const { services } = await openYourData();
    await services.reminders.schedule('session', new Date('2027-01-05T07:00:00Z'), {});

    await deleteAccount();

    expect(services.reminders.pendingById.size).toBe(0);
  });

  test('removes exported files from the cache', async () => {
    const { services } = await openYourData();

    await deleteAccount();

    expect(services.shareService.deleteSharedFiles).toHaveBeenCalled();
  });

  test('reports success when the server has already deleted the account', async () => {
    const { server } = await openYourData();
    failDeletion(server, 'account_deleted');

    await deleteAccount();

    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  });

  test('asks to sign in again when the session has expired', async () => {
    const { server } = await openYourData();
    failDeletion(server, 'unauthorized');

    await deleteAccount();

    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
  });

  test('keeps the database when the server fails', async () => {
    const { server, services } = await openYourData();
    failDeletion(server, 'server_error');

    await deleteAccount();

    expect(services.database.filesByName.size).toBe(1);
  });
});
