import { AppError, createUpsert } from '@kilomile/domain';
import { PURCHASE_ID } from '@kilomile/test/app/fakes/fakeBilling.js';
import { pressControl, renderApp, waitForIdleApp } from '@kilomile/test/app/renderApp.jsx';
import { buildAccount } from '@kilomile/test/factories/athletes.js';
import { act, fireEvent, screen } from '@testing-library/react-native';

const mockPremiumAction = jest.fn();

jest.mock('../../buildSettings.js', () => ({
  getBuildSettings: () => ({
    termsUrl: 'https://a.example/terms',
    privacyUrl: 'https://a.example/privacy',
  }),
}));

// One gated button and one link stand in for the many screens that open these two.
jest.mock('../today/TodayScreen.jsx', () => {
  const { Button } = jest.requireActual('../../components/index.js');
  const { usePremiumGate } = jest.requireActual('../../hooks/usePremium.js');

  function TodayScreen({ navigation }) {
    const runWithPremium = usePremiumGate();
    return (
      <>
        <Button label="Premium action" onPress={() => runWithPremium(mockPremiumAction)} />
        <Button label="Open subscription" onPress={() => navigation.navigate('Subscription')} />
      </>
    );
  }
  return { TodayScreen };
});

beforeEach(() => mockPremiumAction.mockClear());

async function openScreen(buttonLabel, options) {
  const app = await renderApp(options);
  await pressControl(buttonLabel);
  return { ...app, storeModule: app.services.billing.storeModule };
}

const openPaywall = (options) => openScreen('Premium action', options);

function openSubscription(accountOverrides) {
  const account = buildAccount(accountOverrides);
  return openScreen('Open subscription', {
    setUp: ({ server }) => server.saveChanges([createUpsert('account', account)]),
  });
}

function failVerification(server) {
  server.setRoutes({
    'POST /billing/verify'() {
      throw new AppError('store_unavailable', 'We couldn’t confirm your purchase.');
    },
  });
}

describe('Paywall', () => {
  test('shows the price as the store formats it', async () => {
    await openPaywall({
      setUp: ({ services }) => services.billing.storeModule.getPrice.mockResolvedValue('10,99 €'),
    });

    expect(screen.getByLabelText('10,99 € a month')).toBeOnTheScreen();
  });

  test('shows a code and disables Subscribe when the price fails to load', async () => {
    await openPaywall({
      setUp: ({ services }) => services.billing.storeModule.getPrice.mockRejectedValue(new Error()),
    });

    expect(screen.getByText('Code: store_unreachable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('loads the price again on Retry', async () => {
    await openPaywall({
      setUp: ({ services }) =>
        services.billing.storeModule.getPrice.mockRejectedValueOnce(new Error()),
    });

    await pressControl('Retry');

    expect(screen.getByText('$9.99')).toBeOnTheScreen();
  });

  test('sends the server only the store and the purchase id', async () => {
    const { server } = await openPaywall();

    await pressControl('Subscribe');

    expect(server.listRequestBodies('POST /billing/verify')).toEqual([
      { store: 'appStore', purchaseId: PURCHASE_ID },
    ]);
  });

  test('closes and runs the blocked action after a purchase', async () => {
    await openPaywall();

    await pressControl('Subscribe');

    expect(screen.queryByText('Subscribe')).not.toBeOnTheScreen();
    expect(mockPremiumAction).toHaveBeenCalledTimes(1);
  });

  test('starts one purchase, for this account, on a double tap', async () => {
    const { storeModule } = await openPaywall();
    const button = screen.getByRole('button', { name: 'Subscribe' });

    fireEvent.press(button);
    fireEvent.press(button);
    await waitForIdleApp();

    expect(storeModule.purchaseProduct.mock.calls).toEqual([
      ['kilomile.premium.monthly', 'test-user'],
    ]);
  });

  test('does not run the blocked action on Close', async () => {
    await openPaywall();

    await pressControl('Close');

    expect(mockPremiumAction).not.toHaveBeenCalled();
  });

  test.each([
    ['cancelled', 'Purchase canceled'],
    ['pending', 'Waiting for approval'],
  ])('explains a %s purchase', async (outcome, expectedTitle) => {
    const { storeModule } = await openPaywall();
    storeModule.purchaseProduct.mockResolvedValue({ outcome });

    await pressControl('Subscribe');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('runs the blocked action when a pending purchase is approved', async () => {
    const { services } = await openPaywall();

    act(() => services.billing.deliverPurchase());
    await waitForIdleApp();

    expect(mockPremiumAction).toHaveBeenCalledTimes(1);
  });

  test('shows the Error sheet for a refused purchase', async () => {
    const { storeModule } = await openPaywall();
    storeModule.purchaseProduct.mockRejectedValue(new Error());

    await pressControl('Subscribe');

    expect(screen.getByText('Code: purchase_refused')).toBeOnTheScreen();
  });

  test('starts no payment while the server is unreachable', async () => {
    const { storeModule, setIsOnline } = await openPaywall();
    await setIsOnline(false);

    await pressControl('Subscribe');

    expect(storeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  test('starts no payment after another phone has subscribed', async () => {
    const { server, storeModule } = await openPaywall();
    server.saveChanges([createUpsert('account', buildAccount({ isPremium: true }))]);

    await pressControl('Subscribe');

    expect(storeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  test('leaves a purchase unfinished when its verification fails', async () => {
    const { server, storeModule } = await openPaywall();
    failVerification(server);

    await pressControl('Subscribe');

    expect(storeModule.finishPurchase).not.toHaveBeenCalled();
  });

  test('starts no second payment when a failed verification is retried', async () => {
    const { server, storeModule } = await openPaywall();
    failVerification(server);
    await pressControl('Subscribe');

    await pressControl('Retry');

    expect(storeModule.purchaseProduct).toHaveBeenCalledTimes(1);
  });

  test('runs the blocked action after a restore', async () => {
    const { storeModule } = await openPaywall();
    storeModule.listPurchaseIds.mockResolvedValue([PURCHASE_ID]);

    await pressControl('Restore purchase');

    expect(mockPremiumAction).toHaveBeenCalledTimes(1);
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressControl('Restore purchase');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test.each([
    ['Terms', 'https://a.example/terms'],
    ['Privacy', 'https://a.example/privacy'],
  ])('opens the %s page', async (label, expectedUrl) => {
    const { services } = await openPaywall();

    await pressControl(label, 'link');

    expect(services.device.openUrl).toHaveBeenCalledWith(expectedUrl);
  });
});

describe('Subscription', () => {
  test.each([
    [{ isPremium: true, premiumWillRenew: true }, 'Renews on 4 January 2028'],
    [{ isPremium: true, premiumWillRenew: false }, 'Yours until 4 January 2028. It won’t renew.'],
    [{ isPremium: true, premiumWillRenew: true, premiumIsInGrace: true }, 'Renewal pending'],
    [{ premiumExpiresAt: '2027-01-02T09:00:00.000Z' }, 'Premium ended on 2 January 2027'],
    [{}, 'Kilomile Free'],
  ])('describes the account %j as "%s"', async (accountOverrides, expectedText) => {
    await openSubscription(accountOverrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('opens the store that bills the account, not the store of this phone', async () => {
    const { services } = await openSubscription({ isPremium: true, premiumStore: 'playStore' });

    await pressControl('Manage subscription');

    expect(services.device.openUrl).toHaveBeenCalledWith(
      'https://play.google.com/store/account/subscriptions',
    );
  });
});

test('sends an unverified purchase at launch', async () => {
  const { server } = await renderApp({
    setUp: ({ services }) => services.billing.deliverPurchase(),
  });

  expect(server.records.account.account.isPremium).toBe(true);
});
