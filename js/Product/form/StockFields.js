import {Columns} from '../../controls/Columns';
import {CountField} from '../../controls/CountField';
import {Tile} from '../../controls/Tile';
import {limits} from '../../tables/Limits';
import {wording} from '../../Wording';
import {ExpiryField} from '../ExpiryField';

const words = wording.form;

export function StockFields({fieldOf}) {
  const countOf = (name) => ({...fieldOf(name), limit: limits[name]});
  return (
    <Tile title={words.stock}>
      <Columns gap={12}>
        <CountField {...countOf('sealedBoxes')} />
        <CountField {...countOf('lensesPerBox')} />
      </Columns>
      <ExpiryField {...fieldOf('boxExpiry')} />
      <Columns gap={12} least={140}>
        <CountField hint={words.looseHint} {...countOf('looseLenses')} />
        <CountField hint={words.thresholdHint} {...countOf('lowStockThreshold')} />
      </Columns>
    </Tile>
  );
}
