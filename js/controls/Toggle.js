import {Pressable, StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {useTheme} from '../Theme';
import {Row} from './Row';

// A switch is smaller than a thumb, so the whole row takes touches. Screen readers still get the switch itself.
export function Toggle({title, detail, value, onChange}) {
  const {colors} = useTheme();
  return (
    <View style={styles.toggle}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.row}>
        <Row title={title} detail={detail} />
      </Pressable>
      <View style={styles.switch}>
        <Switch aria-label={title} value={value} onValueChange={onChange} color={colors.primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {justifyContent: 'center'},
  row: {paddingRight: 72},
  switch: {position: 'absolute', right: 0},
});
