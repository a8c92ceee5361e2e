import {useNavigation} from '@react-navigation/native';
import {Chip} from '../controls/Chip';
import {Text} from '../controls/Text';
import {Tile} from '../controls/Tile';
import {Wrap} from '../controls/Wrap';
import {useActions, useDates} from '../state/Hooks';
import {wording} from '../Wording';

const words = wording.detail;

// Asks in place, not in a dialog, so that the undo of the action that emptied the box stays in reach.
export function NextExpiryTile({product: {id: productId, boxExpiry, mixedExpiry}}) {
  const navigation = useNavigation();
  const {setNextExpiry} = useActions();
  const {formats} = useDates();
  const answer = (day) => () => setNextExpiry({productId, boxExpiry: day});
  return (
    <Tile title={words.nextExpiry}>
      <Text>{words.nextExpiryHint}</Text>
      <Wrap>
        {mixedExpiry.later.map(({day}) => (
          <Chip key={day} title={day ? formats.date(day) : words.noDate} onPress={answer(day)} />
        ))}
        {boxExpiry && <Chip title={words.stillDate(formats.date(boxExpiry))} onPress={answer(boxExpiry)} />}
        <Chip title={words.otherDate} onPress={() => navigation.navigate('NextExpiry', {productId})} />
      </Wrap>
    </Tile>
  );
}
