import {StyleSheet} from 'react-native';
import {Wrap} from './Wrap';

// A tile's rarer actions, as plain buttons along its foot.
export function Links({children}) {
  return <Wrap style={styles.links}>{children}</Wrap>;
}

const styles = StyleSheet.create({links: {justifyContent: 'space-around', columnGap: 0, marginVertical: -8}});
