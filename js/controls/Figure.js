import {View} from 'react-native';
import {themedStyles} from '../Theme';
import {isLongName, Text} from './Text';

// One labeled value on a tile of its own.
export function Figure({label, value}) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text kind="small" tone="muted">
        {label}
      </Text>
      <Text kind={typeof value === 'number' ? 'display' : isLongName(value) ? 'strong' : 'title'}>{value}</Text>
    </View>
  );
}

const useStyles = themedStyles(({tile}) => ({
  figure: {...tile, flexGrow: 1, paddingHorizontal: 16, paddingVertical: 14},
}));
