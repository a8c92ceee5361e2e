import {StyleSheet} from 'react-native';
import {touchSize} from '../Theme';
import {Icon} from './Icon';
import {Touch} from './Touch';

export function IconButton({icon, tone, disabled, ...rest}) {
  return (
    <Touch disabled={disabled} style={[styles.button, disabled && styles.faded]} {...rest}>
      <Icon name={icon} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {width: touchSize, height: touchSize, alignItems: 'center', justifyContent: 'center'},
  faded: {opacity: 0.3},
});
