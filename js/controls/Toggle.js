import {Switch} from 'react-native-paper';
import {useTheme} from '../Theme';
import {Row} from './Row';

export function Toggle({title, detail, value, onChange}) {
  const {colors} = useTheme();
  return (
    <Row
      title={title}
      detail={detail}
      trailing={
        <Switch aria-label={title} value={value} onValueChange={onChange} color={colors.primary} hitSlop={12} />
      }
    />
  );
}
