import {StyleSheet} from 'react-native';
import {Button} from './Button';
import {Heading} from './Heading';
import {Wrap} from './Wrap';

// A tile's heading, with one action across from it.
export function TileHead({title, icon, action, onPress}) {
  return (
    <Wrap style={styles.head}>
      <Heading>{title}</Heading>
      <Button kind="plain" icon={icon} title={action} onPress={onPress} />
    </Wrap>
  );
}

const styles = StyleSheet.create({head: {justifyContent: 'space-between', marginTop: -10, marginRight: -8}});
