import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../Theme';

// Equal columns that stack when one would be narrower than `least`, which grows with the text.
export function Columns({children, gap = 8, least = 132}) {
  const column = [styles.column, {flexBasis: least * useTheme().textScale}];
  return (
    <View style={[styles.row, {gap}]}>
      {Children.map(children, (child) => child && <View style={column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch'},
  column: {flexGrow: 1, flexShrink: 1},
});
