import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPurchase } from '@kilomile/test/factories/subscriptions.js';
import { calculateNextVerificationTime, calculatePremiumStatus } from './premiumStatus.js';

const NOW = new Date('2027-01-04T09:00:00Z');

test('gives no premium without a purchase', () => {
  assert.equal(calculatePremiumStatus([], NOW).isPremium, false);
});

test('prefers an active purchase to a refunded one with a later expiry', () => {
  const refundedPurchase = buildPurchase({
    isActive: false,
    expiresAt: '2027-03-01T00:00:00.000Z',
  });

  const status = calculatePremiumStatus(
    [refundedPurchase, buildPurchase({ store: 'playStore' })],
    NOW,
  );

  assert.deepEqual(status, {
    isPremium: true,
    premiumExpiresAt: '2027-02-04T09:00:00.000Z',
    premiumStore: 'playStore',
    premiumWillRenew: true,
    premiumIsInGrace: false,
  });
});

test('extends an unconfirmed renewal by three days', () => {
  const purchase = buildPurchase({ expiresAt: '2027-01-04T08:00:00.000Z' });

  assert.equal(
    calculatePremiumStatus([purchase], NOW).premiumExpiresAt,
    '2027-01-07T08:00:00.000Z',
  );
});

test('reports an unconfirmed renewal as a grace period', () => {
  const purchase = buildPurchase({ expiresAt: '2027-01-04T08:00:00.000Z' });

  assert.equal(calculatePremiumStatus([purchase], NOW).premiumIsInGrace, true);
});

test('does not extend a cancelled subscription', () => {
  const purchase = buildPurchase({ willRenew: false, expiresAt: '2027-01-04T08:00:00.000Z' });

  assert.equal(calculatePremiumStatus([purchase], NOW).isPremium, false);
});

const VERIFICATION_CASES = [
  ['a day after the last one', {}, '2027-01-05T09:00:00.000Z'],
  ['at an earlier expiry', { expiresAt: '2027-01-04T09:05:00.000Z' }, '2027-01-04T09:05:00.000Z'],
  [
    'in 15 minutes when overdue',
    { verifiedAt: '2027-01-01T00:00:00.000Z' },
    '2027-01-04T09:15:00.000Z',
  ],
  [
    'daily after a lapse',
    { isActive: false, expiresAt: '2027-01-01T00:00:00.000Z' },
    '2027-01-05T09:00:00.000Z',
  ],
  [
    'never, 60 days after a lapse',
    { isActive: false, expiresAt: '2026-11-05T09:00:00.000Z' },
    null,
  ],
];

for (const [title, overrides, expectedTime] of VERIFICATION_CASES) {
  test(`schedules the next verification ${title}`, () => {
    assert.equal(calculateNextVerificationTime([buildPurchase(overrides)], NOW), expectedTime);
  });
}
