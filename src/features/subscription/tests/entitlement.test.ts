import { buildQuote } from '../../../../test/support/builders';
import {
  createTestDependencies,
  grantPro,
  type TestDependencies,
} from '../../../../test/support/store';
import {
  ENTITLEMENT_STATE,
  isFreeLimitReached,
} from '../../../shared/infrastructure/store/entitlementState';
import { purchasePro } from '../application/purchasePro';
import { refreshEntitlement } from '../application/refreshEntitlement';
import { restorePurchases } from '../application/restorePurchases';

async function readIsPro({ store }: TestDependencies) {
  return (await store.getState(ENTITLEMENT_STATE)).isPro;
}

test.each([
  [5, 0, true],
  [4, 0, false],
  [4, 3, false],
])(
  'with %d live and %d deleted documents, the free limit being reached is %s',
  async (liveCount, deletedCount, expected) => {
    const documents = Array.from({ length: liveCount + deletedCount }, (_, index) =>
      buildQuote({ id: `quote-${index}`, deleted: index >= liveCount }),
    );
    const { store } = await createTestDependencies({ documents });

    expect(await isFreeLimitReached(store)).toBe(expected);
  },
);

test.each(['pending', 'cancelled'] as const)('a %s purchase does not grant Pro', async outcome => {
  const dependencies = await createTestDependencies();
  dependencies.billing.purchaseOutcome = outcome;

  await purchasePro(dependencies);

  expect(await readIsPro(dependencies)).toBe(false);
});

test('an unreachable app store leaves Pro in place', async () => {
  const dependencies = await createTestDependencies();
  await grantPro(dependencies.store);
  dependencies.billing.faults.isFailing = true;

  await expect(refreshEntitlement(dependencies)).rejects.toThrow();

  expect(await readIsPro(dependencies)).toBe(true);
});

test('an ended subscription removes Pro', async () => {
  const dependencies = await createTestDependencies();
  await grantPro(dependencies.store);

  await refreshEntitlement(dependencies);

  expect(await readIsPro(dependencies)).toBe(false);
});

test('an answer from before a purchase does not remove Pro', async () => {
  const dependencies = await createTestDependencies();
  jest.spyOn(dependencies.billing, 'getEntitlement').mockImplementation(async () => {
    await purchasePro(dependencies);
    return { isPro: false, expiresAt: null };
  });

  await refreshEntitlement(dependencies);

  expect(await readIsPro(dependencies)).toBe(true);
});

test("restoring finds the store account's subscription", async () => {
  const dependencies = await createTestDependencies();
  await dependencies.billing.setSubscription('restorable');

  await restorePurchases(dependencies);

  expect(await readIsPro(dependencies)).toBe(true);
});
