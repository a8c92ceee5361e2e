import {View} from 'react-native';
import {themedStyles} from '../Theme';
import {Heading} from './Heading';
import {Icon} from './Icon';
import {Text} from './Text';

// An empty, busy or failed state: a picture or an icon, what happened, and what to do next.
export function Message({picture, icon, title, hint, children}) {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <View style={picture ? styles.picture : [styles.picture, styles.disc]}>
        {picture ?? <Icon name={icon} size={36} tone="onTint" />}
      </View>
      <Heading kind="title" centered aria-live="polite">
        {title}
      </Heading>
      <Text tone="muted" centered style={styles.hint}>
        {hint}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  message: {gap: 10, paddingVertical: 16},
  picture: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center', marginBottom: 8},
  disc: {width: 80, height: 80, borderRadius: 40, backgroundColor: colors.tint},
  hint: {marginBottom: 10},
}));
