import {coinCosts, packSizes} from '../tables/Coins';

// The sum of the ledger. The floor matters only if a damaged purchase was set aside: its spending is then no debt.
export const balanceOf = (ledger) => ledger.reduce((balance, {delta}) => Math.max(0, balance + delta), 0);

export const canAfford = (ledger, reason) => balanceOf(ledger) >= coinCosts[reason];

const ledgerLine = (delta, reason, storeTransactionId, {now, newId}) => ({
  id: newId(),
  delta,
  reason,
  storeTransactionId,
  createdAt: now,
});

// A charge and what it buys are one write.
export function paidFor(ledger, reason, outcome, context) {
  if (!canAfford(ledger, reason)) {
    return {refused: 'tooFewCoins'};
  }
  const charged = ledger.concat(ledgerLine(-coinCosts[reason], reason, null, context));
  return {...outcome, changes: {...outcome.changes, ledger: charged}};
}

export function creditPurchase({ledger}, {transactionId, packId}, context) {
  const coins = packSizes.get(packId);
  if (!coins || typeof transactionId !== 'string' || transactionId === '') {
    return {refused: 'storeUnavailable'};
  }
  if (ledger.some((line) => line.storeTransactionId === transactionId)) {
    return {coins: 0};
  }
  return {changes: {ledger: ledger.concat(ledgerLine(coins, 'purchase', transactionId, context))}, coins};
}

// The reading is stored until it is saved or dropped, so closing the app cannot cost the wearer the coin.
export function buyScan({ledger, scans}, {fields, photoUri}, context) {
  const scan = {id: context.newId(), fields, photoUri};
  return paidFor(ledger, 'smart_parse', {changes: {scans: scans.concat(scan)}, scan}, context);
}
