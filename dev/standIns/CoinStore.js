import uuid from 'react-native-uuid';
import {packSizes} from '../../js/tables/Coins';
import {createState} from './State';
import {wait} from './Wait';

const prices = ['$0.99', '$2.49', '$4.99'];
const packs = [...packSizes].map(([id, coins], index) => ({id, title: `${coins} coins`, price: prices[index]}));
const lateDelay = 20000;

export function createStandInCoinStore({outcome = 'confirm', delay = 400, memory} = {}) {
  const state = createState('coinStore', {outcome, unfinished: [], pending: [], lastId: null}, memory);

  function requireOnline() {
    if (state.getState().outcome === 'offline') {
      throw new Error('The store cannot be reached.');
    }
  }

  function confirm(packId, transactionId = uuid.v4()) {
    state.setState(({unfinished}) => ({
      unfinished: [...without(unfinished, transactionId), {transactionId, packId}],
      lastId: transactionId,
    }));
    return {status: 'confirmed', transactionId};
  }

  const answers = {
    confirm,
    late: confirm,
    duplicate: (packId) => confirm(packId, state.getState().lastId ?? uuid.v4()),
    refuse: () => ({status: 'failed'}),
    cancelled: () => ({status: 'cancelled'}),
    noAnswer: () => new Promise(() => {}),
    pending(packId) {
      state.setState(({pending}) => ({pending: [...pending, packId]}));
      return {status: 'pending'};
    },
  };

  return {
    async getPacks() {
      requireOnline();
      return packs;
    },
    async purchase(packId) {
      requireOnline();
      const chosen = packSizes.has(packId) ? state.getState().outcome : 'refuse';
      await wait(chosen === 'late' ? lateDelay : delay);
      return answers[chosen](packId);
    },
    async finish(transactionId) {
      requireOnline();
      state.setState(({unfinished}) => ({unfinished: without(unfinished, transactionId)}));
    },
    async unfinished() {
      requireOnline();
      return state.getState().unfinished;
    },

    // The rest steers the stand-in and is not part of the interface.
    state,
    setOutcome: (next) => state.setState({outcome: next}),
    approvePending() {
      state.getState().pending.forEach((packId) => confirm(packId));
      state.setState({pending: []});
    },
  };
}

const without = (purchases, transactionId) => purchases.filter((purchase) => purchase.transactionId !== transactionId);
