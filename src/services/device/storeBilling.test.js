import NativeStoreBilling from '../../specs/NativeStoreBilling';
import {storeBilling} from './storeBilling';

jest.mock('../../specs/NativeStoreBilling', () => ({
  getPurchase: jest.fn(),
  purchase: jest.fn(),
  onPurchasesChanged: jest.fn(),
}));

const PLAY_PURCHASE = {purchasedAtMs: 1000, isRevoked: false};

test('converts an undefined purchase to null', async () => {
  NativeStoreBilling.getPurchase.mockResolvedValue(undefined);
  expect(await storeBilling.getPurchase('yearly')).toBeNull();
});

test('converts the missing fields of a purchase to null', async () => {
  NativeStoreBilling.purchase.mockResolvedValue({
    outcome: 'purchased',
    purchase: PLAY_PURCHASE,
  });
  expect(await storeBilling.purchase('yearly')).toStrictEqual({
    outcome: 'purchased',
    purchase: {...PLAY_PURCHASE, expiresAtMs: null, isTrial: null},
  });
});

test('keeps the expiry and the trial flag that the store reports', async () => {
  const purchase = {...PLAY_PURCHASE, expiresAtMs: 2000, isTrial: false};
  NativeStoreBilling.getPurchase.mockResolvedValue(purchase);
  expect(await storeBilling.getPurchase('yearly')).toEqual(purchase);
});

test('unsubscribing removes the native listener', () => {
  const listeners = new Set();
  NativeStoreBilling.onPurchasesChanged.mockImplementation(listener => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });

  const unsubscribe = storeBilling.subscribe(() => {});
  expect(listeners.size).toBe(1);
  unsubscribe();
  expect(listeners.size).toBe(0);
});
