import {
  applyGracePeriod,
  createEntitlement,
  getNextCheckDelayMs,
} from './entitlementRules';

const DAY_MS = 86_400_000;
const PURCHASED_AT_MS = Date.parse('2026-01-10T12:00:00Z');
const PLAY_PURCHASE = {
  purchasedAtMs: PURCHASED_AT_MS,
  expiresAtMs: null,
  isTrial: null,
  isRevoked: false,
};
const EXPIRES_AT_MS = PURCHASED_AT_MS + 3 * DAY_MS;
const APP_STORE_TRIAL = {
  ...PLAY_PURCHASE,
  expiresAtMs: EXPIRES_AT_MS,
  isTrial: true,
};

const convertPurchase = (purchase, nowMs = PURCHASED_AT_MS, trialDays = 0) =>
  createEntitlement(purchase, {trialDays, nowMs});

test('takes the expiry and the trial flag that the App Store reports', () => {
  expect(convertPurchase(APP_STORE_TRIAL)).toMatchObject({
    premium: true,
    inTrial: true,
    expiresAt: '2026-01-13T12:00:00.000Z',
    isExpiryEstimated: false,
  });
});

test('a revoked purchase grants nothing', () => {
  const purchase = {...APP_STORE_TRIAL, isRevoked: true};
  expect(convertPurchase(purchase).premium).toBe(false);
});

test('a listed purchase past its expiry stays premium, with a grace period from now', () => {
  const nowMs = EXPIRES_AT_MS + 12 * DAY_MS;
  const entitlement = convertPurchase(APP_STORE_TRIAL, nowMs);
  expect(applyGracePeriod(entitlement, nowMs + DAY_MS).premium).toBe(true);
});

test.each([
  ['in the trial', 3, '2026-01-11', '2026-01-13', true],
  ['after the trial', 3, '2026-01-14', '2027-01-13', false],
  ['in the first year, without a trial', 0, '2026-01-11', '2027-01-10', false],
  ['in the second year', 3, '2027-02-01', '2028-01-13', false],
  ['on an anniversary', 0, '2028-01-10', '2029-01-10', false],
])(
  'estimates a Google Play expiry %s',
  (title, trialDays, today, expiryDate, inTrial) => {
    const nowMs = Date.parse(`${today}T12:00:00Z`);
    expect(convertPurchase(PLAY_PURCHASE, nowMs, trialDays)).toMatchObject({
      premium: true,
      expiresAt: `${expiryDate}T12:00:00.000Z`,
      inTrial,
      isExpiryEstimated: true,
    });
  },
);

test.each([
  [7 * DAY_MS, true],
  [7 * DAY_MS + 1, false],
])(
  '%d ms past its expiry, a cached Entitlement has premium %s',
  (elapsedMs, premium) => {
    const cached = convertPurchase(APP_STORE_TRIAL);
    expect(applyGracePeriod(cached, EXPIRES_AT_MS + elapsedMs).premium).toBe(
      premium,
    );
  },
);

test('a cached trial is no longer a trial after its expiry', () => {
  const cached = convertPurchase(APP_STORE_TRIAL);
  expect(applyGracePeriod(cached, EXPIRES_AT_MS + 1).inTrial).toBe(false);
});

test.each([
  ['at the expiry', -5000, 5000],
  ['just after the grace end', 7 * DAY_MS - 5000, 5001],
  ['within a day', -300 * DAY_MS, DAY_MS],
])('schedules the next check %s', (title, elapsedMs, expectedDelayMs) => {
  const entitlement = convertPurchase(APP_STORE_TRIAL);
  expect(getNextCheckDelayMs(entitlement, EXPIRES_AT_MS + elapsedMs)).toBe(
    expectedDelayMs,
  );
});
