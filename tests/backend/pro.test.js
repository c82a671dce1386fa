import { randomUUID } from 'node:crypto';
import { playerRef } from '../../functions/players/refs.js';
import { lapsePro } from '../../functions/pro/index.js';
import { refusal, stored } from '../support/backend.js';
import { newPlayer, newPlayers } from '../support/players.js';

const receiptFor = (planId, boughtAt = Date.now()) => ({
  receipt: `local:${planId}:${boughtAt}:${randomUUID()}`,
});
const isPro = async ({ playerId }) => (await stored(`players/${playerId}`)).isPro;

test('a receipt grants its period once, to one player', async () => {
  const [buyer, other] = await newPlayers(2);
  const yearly = receiptFor('yearly');
  const status = await buyer.call('redeemReceipt', yearly);
  expect(await isPro(buyer)).toBe(true);
  expect(await buyer.call('redeemReceipt', yearly)).toEqual(status);
  expect(await buyer.call('redeemReceipt', receiptFor('monthly'))).toEqual(status);
  await expect(other.call('redeemReceipt', yearly)).rejects.toMatchObject(
    refusal('already-exists', 'receipt-in-use'),
  );
});

test('a receipt that has run out, or names no plan, grants nothing', async () => {
  const { call } = await newPlayer();
  expect(await call('redeemReceipt', receiptFor('monthly', Date.UTC(2024, 0, 31)))).toEqual({
    isPro: false,
    expiresAt: Date.UTC(2024, 1, 29),
  });
  await expect(call('redeemReceipt', receiptFor('forever'))).rejects.toMatchObject(
    refusal('invalid-argument', 'invalid-receipt'),
  );
});

test('Pro lapses at its expiry, and not before', async () => {
  const [lapsed, current] = await newPlayers(2);
  await current.call('redeemReceipt', receiptFor('monthly'));
  await playerRef(lapsed.playerId).update({ isPro: true, proExpiresAt: new Date() });
  await lapsePro.run();
  expect([await isPro(lapsed), await isPro(current)]).toEqual([false, true]);
});
