import {useController} from 'react-hook-form';
import {wording} from '../Wording';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

// A whole number that can be typed or stepped.
export function CountField({limit: {min, max}, ...props}) {
  const {field} = useController({control: props.control, name: props.name});
  const stepper = (step, icon, label) => (
    <IconButton
      repeatable
      icon={icon}
      tone="primary"
      label={label(props.label)}
      onPress={() => field.onChange(String(Math.min(max, Math.max(min, (parseInt(field.value, 10) || 0) + step))))}
    />
  );
  return (
    <TextField
      centered
      selectTextOnFocus
      inputMode="numeric"
      leading={stepper(-1, 'minus', wording.fewer)}
      trailing={stepper(1, 'plus', wording.more)}
      {...props}
    />
  );
}
