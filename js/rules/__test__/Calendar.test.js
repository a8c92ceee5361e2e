import {aPair, aProduct, aWear, inDays, today} from '../../../test/fakes/Records';
import {choicesOn, productsByDay} from '../Calendar';

const [daily, open, sealed, away] = [
  aProduct({id: 'daily', cycle: 'daily'}),
  aProduct({id: 'open'}),
  aProduct({id: 'sealed'}),
  aProduct({id: 'away', cycle: 'daily', sealedBoxes: 0, putAway: true}),
];

test('a day holds each product worn once, and none that is unknown', () => {
  const wear = ['open', 'daily', 'open', 'lost'].map((productId) => aWear({productId}));
  expect([...productsByDay([daily, open], wear)]).toEqual([[today, [open, daily]]]);
});

test.each([
  [-5, ['open', 'daily'], []],
  [-6, ['daily'], []],
  [-5, ['away', 'open', 'daily'], [away]],
  [1, [], []],
])('day %i offers %j', (offset, ids, worn) => {
  const data = {products: [daily, open, sealed, away], pairs: [aPair({productId: 'open', openedAt: inDays(-5)})]};
  const choices = choicesOn(data, {day: inDays(offset), first: worn, worn}, today);
  expect(choices).toMatchObject(ids.map((id) => ({product: {id}, worn: id === 'away'})));
});
