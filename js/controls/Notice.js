import {View} from 'react-native';
import {themedStyles} from '../Theme';
import {Icon} from './Icon';
import {Text} from './Text';

const looks = {
  info: {icon: 'information-outline', tone: 'onTint'},
  warning: {icon: 'alert-outline', tone: 'soon'},
  danger: {icon: 'alert-circle-outline', tone: 'danger'},
};

export function Notice({kind = 'info', text}) {
  const styles = useStyles();
  const {icon, tone} = looks[kind];
  return (
    <View role={kind === 'danger' ? 'alert' : undefined} aria-live="polite" style={[styles.notice, styles[kind]]}>
      <Icon name={icon} size={20} tone={tone} />
      <Text kind="label" tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  notice: {alignSelf: 'stretch', flexDirection: 'row', gap: 8, padding: 12, borderRadius: 12},
  text: {flex: 1},
  info: {backgroundColor: colors.tint},
  warning: {backgroundColor: colors.soonFill},
  danger: {backgroundColor: colors.dangerFill},
}));
