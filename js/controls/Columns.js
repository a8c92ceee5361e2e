import {Children} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../Theme';

// Equal columns that stack when the screen is narrow or the text is large.
export function Columns({children, gap = 8}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, {gap}]}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const useStyles = themedStyles(({textScale}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch'},
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 132 * textScale},
}));
