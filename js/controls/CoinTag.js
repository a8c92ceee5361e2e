import {View} from 'react-native';
import {themedStyles} from '../Theme';
import {Icon} from './Icon';
import {Text} from './Text';

export function CoinTag({text}) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Icon name="circle-multiple" size={18} tone="soon" />
      <Text kind="strong" tone="soon">
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  tag: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 99,
    backgroundColor: colors.soonFill,
  },
}));
