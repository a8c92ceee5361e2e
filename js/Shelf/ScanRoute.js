import {canAfford} from '../rules/Coins';
import {useAppState} from '../state/Hooks';
import {selectLedger} from '../state/Selectors';

// Where "Scan box" leads, as arguments for `navigate`.
export const useScanRoute = () =>
  canAfford(useAppState(selectLedger), 'smart_parse') ? ['Scan'] : ['CoinStore', {neededFor: 'smart_parse'}];
