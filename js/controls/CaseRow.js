import {View} from 'react-native';
import {wording} from '../Wording';
import {Button} from './Button';
import {Columns} from './Columns';
import {Text} from './Text';

const words = wording.lensCase;

export function CaseRow({daysLeft, onReplace}) {
  return (
    <Columns>
      <View accessible>
        <Text kind="strong">{words.title}</Text>
        <Text kind="small" tone={daysLeft > 0 ? 'muted' : 'danger'}>
          {words.due(daysLeft)}
        </Text>
      </View>
      <Button kind="outlined" title={words.replaced} onPress={onReplace} />
    </Columns>
  );
}
