import {createFakeServices} from '../../../dev/createFakeServices';
import {createFakeBilling, createSubscription} from '../../../dev/fakeBilling';
import {createBillingService} from './createBillingService';

const DAY_MS = 86_400_000;

async function launchService(services) {
  const service = createBillingService(services);
  await service.loadCache();
  return service;
}

async function createFixture(billingOptions) {
  const billing = createFakeBilling(billingOptions);
  const services = createFakeServices({billing});
  const service = await launchService(services);
  return {billing, services, service, entitlement: await service.getStatus()};
}

describe('getStatus', () => {
  test.each([
    [6, true],
    [8, false],
  ])(
    'offline, %d days past expiresAt, has premium %s',
    async (dayCount, premium) => {
      const {billing, services, entitlement} = await createFixture({
        isSubscribed: true,
      });
      billing.mode = 'offline';
      jest.setSystemTime(Date.parse(entitlement.expiresAt) + dayCount * DAY_MS);

      const service = await launchService(services);

      expect(await service.getStatus()).toMatchObject({
        premium,
        isOffline: true,
      });
    },
  );

  test('keeps premium on an empty answer from an unreachable store', async () => {
    const {billing, service} = await createFixture({isSubscribed: true});
    billing.mode = 'offline';
    expect((await service.getStatus()).premium).toBe(true);
  });

  test('ends premium on an empty answer from a reachable store', async () => {
    const {billing, service} = await createFixture({isSubscribed: true});
    billing.setSubscription(null);
    expect(await service.getStatus()).toMatchObject({
      premium: false,
      isOffline: false,
    });
  });

  test.each([
    ['normal', true],
    ['offline', false],
  ])(
    'with a listed purchase that expired 8 days ago, in mode %s, has premium %s',
    async (mode, premium) => {
      const {billing, service} = await createFixture({isSubscribed: true});
      const purchase = await billing.getPurchase();
      billing.getPurchase = async () => purchase;
      billing.mode = mode;
      jest.setSystemTime(purchase.expiresAtMs + 8 * DAY_MS);

      expect((await service.getStatus()).premium).toBe(premium);
    },
  );

  test('ends premium on a revocation, even if the product query fails', async () => {
    const {billing, service} = await createFixture({isSubscribed: true});
    billing.setSubscription(createSubscription('refunded'));
    billing.getOffer = () => Promise.reject(new Error('unreachable'));
    expect((await service.getStatus()).premium).toBe(false);
  });

  test('resolves with the cache after 10 s if the store is slow', async () => {
    const {billing, service} = await createFixture({isSubscribed: true});
    billing.mode = 'slow';
    const onResolve = jest.fn();
    service.getStatus().then(onResolve);

    await jest.advanceTimersByTimeAsync(9999);
    expect(onResolve).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResolve).toHaveBeenCalledWith(
      expect.objectContaining({premium: true, isOffline: true}),
    );
  });

  test('reports an answer that arrives after the timeout through onChange', async () => {
    const {billing, service} = await createFixture();
    const onChange = jest.fn();
    service.onChange(onChange);
    billing.approvePurchase();
    billing.mode = 'slow';

    service.getStatus();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(onChange.mock.calls.map(([{premium}]) => premium)).toEqual([
      false,
      true,
    ]);
  });

  test('ignores the answer to a request that started before a purchase', async () => {
    const {billing, service} = await createFixture();
    let resolveQuery;
    billing.getPurchase = () =>
      new Promise(resolve => (resolveQuery = resolve));
    const status = service.getStatus();

    await service.purchaseYearly();
    resolveQuery(null);

    expect((await status).premium).toBe(true);
  });
});

describe('the cache', () => {
  test('stays premium past its grace period until a check fails', async () => {
    const {services} = await createFixture({isSubscribed: true});
    jest.setSystemTime(Date.now() + 400 * DAY_MS);
    expect((await createBillingService(services).loadCache()).premium).toBe(
      true,
    );
  });

  test('is free once a check has failed past its grace period', async () => {
    const {billing, services, service} = await createFixture({
      isSubscribed: true,
    });
    jest.setSystemTime(Date.now() + 400 * DAY_MS);
    billing.mode = 'offline';
    await service.getStatus();
    expect((await createBillingService(services).loadCache()).premium).toBe(
      false,
    );
  });

  test.each(['{"entitlement":', '{"entitlement":{"premium":true}}'])(
    'reads as free if it holds %s',
    async text => {
      const services = createFakeServices();
      services.secureStorage.values.set('entitlement', text);
      expect((await createBillingService(services).loadCache()).premium).toBe(
        false,
      );
    },
  );

  test('is not overwritten after a failed read while offline', async () => {
    const {billing, services} = await createFixture({isSubscribed: true});
    billing.mode = 'offline';
    services.secureStorage.isLocked = true;
    const service = await launchService(services);
    services.secureStorage.isLocked = false;

    await service.getStatus();

    expect((await service.loadCache()).premium).toBe(true);
  });
});

describe('purchaseYearly', () => {
  test.each(['appStore', 'googlePlay'])(
    'starts a 3-day trial on %s',
    async storeId => {
      const {services, service} = await createFixture({storeId});
      expect(await service.purchaseYearly()).toBe('purchased');

      const {inTrial, expiresAt} = await (
        await launchService(services)
      ).getStatus();

      expect(inTrial).toBe(true);
      expect(Date.parse(expiresAt) - Date.now()).toBe(3 * DAY_MS);
    },
  );

  test.each([
    ['cancel', 'cancelled'],
    ['refuse', 'failed'],
    ['offline', 'failed'],
    ['pending', 'pending'],
  ])(
    'in mode %s resolves with %s and changes nothing',
    async (mode, outcome) => {
      const {service} = await createFixture({mode});
      const onChange = jest.fn();
      service.onChange(onChange);
      expect(await service.purchaseYearly()).toBe(outcome);
      expect(onChange).not.toHaveBeenCalled();
    },
  );

  test('applies no timeout to the purchase sheet', async () => {
    const {billing, service} = await createFixture();
    const {purchase} = billing;
    billing.purchase = () =>
      new Promise(resolve => setTimeout(resolve, 60_000)).then(purchase);

    const outcome = service.purchaseYearly();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await outcome).toBe('purchased');
  });

  test('succeeds when the cache cannot be written', async () => {
    const {services, service} = await createFixture();
    services.secureStorage.isLocked = true;
    expect(await service.purchaseYearly()).toBe('purchased');
  });

  test('restores a subscription that the account already owns', async () => {
    const {billing, service} = await createFixture();
    billing.approvePurchase();
    expect(await service.purchaseYearly()).toBe('restored');
  });
});

test.each([
  [{isSubscribed: true}, 'restored'],
  [{isSubscribed: false}, 'nothingToRestore'],
  [{isSubscribed: true, mode: 'offline'}, 'unavailable'],
])('restore with %j resolves with %s', async (billingOptions, outcome) => {
  const {service} = await createFixture(billingOptions);
  expect(await service.restore()).toBe(outcome);
});
