import { handle as confirmPurchase } from '@demilune/functions/src/membership/confirmPurchase.js';
import { standInModel } from '../fakeModel/standInModel.js';
import { fakeReceipts } from './fakeReceipts.js';
import { storeBilling } from './storeBilling.js';

/** Makes a subscriber the way the app does, so that every store event works on her afterwards. */
export async function grantMembership(uid, firebase) {
  const { receipt } = await storeBilling(() => uid).purchase('month');
  const ports = { ...firebase, model: standInModel, receipts: fakeReceipts() };
  await confirmPurchase({ uid, input: { receipt, zone: 'UTC' } }, ports);
}
