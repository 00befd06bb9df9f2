import { billingService } from '../billingService';
import NativeBilling from '../specs/NativeBilling';

jest.mock('../specs/NativeBilling', () => ({
  getEntitlement: jest.fn(),
  getProduct: jest.fn(),
  purchase: jest.fn(),
  syncPurchases: jest.fn(),
}));

const nativeBilling = jest.mocked(NativeBilling);

beforeEach(() => jest.resetAllMocks());

test.each([
  ['P7D', { unit: 'day', count: 7 }],
  ['P1W', { unit: 'week', count: 1 }],
  ['P3M', { unit: 'month', count: 3 }],
  ['P1Y', { unit: 'year', count: 1 }],
])('getPlan parses the period %s', async (period, expectedPeriod) => {
  nativeBilling.getProduct.mockResolvedValue({ title: 'Pro', priceText: '9,99 €', period });

  expect(await billingService.getPlan()).toEqual({
    title: 'Pro',
    priceText: '9,99 €',
    period: expectedPeriod,
  });
});

test('getPlan rejects a period with two units', async () => {
  nativeBilling.getProduct.mockResolvedValue({ title: 'Pro', priceText: '$1', period: 'P1Y2M' });

  await expect(billingService.getPlan()).rejects.toThrow('received "P1Y2M"');
});

test.each(['purchased', 'pending', 'cancelled'])('purchase resolves "%s"', async outcome => {
  nativeBilling.purchase.mockResolvedValue(outcome);

  expect(await billingService.purchase()).toBe(outcome);
  expect(nativeBilling.purchase).toHaveBeenCalledWith('com.brushbook.pro');
});

test('a grace period is Pro although its expiration time has passed', async () => {
  nativeBilling.getEntitlement.mockResolvedValue({ isActive: true, expirationTimeMs: 1.6e12 });

  expect(await billingService.getEntitlement()).toEqual({
    isPro: true,
    expiresAt: '2020-09-13T12:26:40.000Z',
  });
});

test('no active subscription is not Pro', async () => {
  nativeBilling.getEntitlement.mockResolvedValue({ isActive: false });

  expect(await billingService.getEntitlement()).toEqual({ isPro: false, expiresAt: null });
});

test('a failed query rejects instead of reporting the free tier', async () => {
  nativeBilling.getEntitlement.mockRejectedValue(new Error('response code 2'));

  await expect(billingService.getEntitlement()).rejects.toThrow('response code 2');
});

test('getEntitlement does not sync, which could prompt for a sign-in', async () => {
  nativeBilling.getEntitlement.mockResolvedValue({ isActive: false });

  await billingService.getEntitlement();

  expect(nativeBilling.syncPurchases).not.toHaveBeenCalled();
});

test('restore returns the entitlement as it is after the sync', async () => {
  nativeBilling.getEntitlement.mockResolvedValue({ isActive: false });
  nativeBilling.syncPurchases.mockImplementation(async () => {
    nativeBilling.getEntitlement.mockResolvedValue({ isActive: true });
  });

  expect(await billingService.restore()).toEqual({ isPro: true, expiresAt: null });
});

test('restore rejects when the sync fails', async () => {
  nativeBilling.syncPurchases.mockRejectedValue(new Error('Request Canceled'));

  await expect(billingService.restore()).rejects.toThrow('Request Canceled');
});
