import { FAKE_PURCHASE_TOKEN } from '../../dev/billing.fake';
import { advanceTime, startStores } from '../../test/startStores';

/** The trial's write waits behind another one while the purchase is applied. */
async function applyPurchaseAfterQueuedTrial() {
  const started = await startStores({ scenario: 'free' });
  const { device, stores } = started;
  device.keyValueStorage.holdWrites();
  stores.storage.save({ brightness: 10 });
  await advanceTime(0);
  stores.entitlement.startTrial();
  stores.entitlement.applyBillingStatus({
    isOwned: true,
    purchaseToken: FAKE_PURCHASE_TOKEN,
  });
  device.keyValueStorage.releaseWrites();
  await advanceTime(0);
  return started;
}

test('a queued save does not undo a change that was applied after it', async () => {
  const { stores } = await applyPurchaseAfterQueuedTrial();
  expect(stores.storage.getValues().entitlementState).toBe('owned');
});

test('a queued save does not overwrite a later change on the disk', async () => {
  const { device } = await applyPurchaseAfterQueuedTrial();
  expect(device.keyValueStorage.entries.entitlementState).toBe('"owned"');
});
