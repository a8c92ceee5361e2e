import {useController} from 'react-hook-form';
import {Chip} from './Chip';
import {Field} from './Field';
import {Wrap} from './Wrap';

// One of a few chips. `choices` maps each value to its title.
export function ChoiceField({control, name, label, hint, choices, leadingOf, scanned, onPick}) {
  const {field, fieldState} = useController({control, name});
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} scanned={scanned && !fieldState.isDirty}>
      <Wrap role="radiogroup" aria-label={label}>
        {Object.entries(choices).map(([value, title]) => (
          <Chip
            key={value}
            role="radio"
            title={title}
            leading={leadingOf?.(value)}
            selected={field.value === value}
            onPress={() => {
              field.onChange(value);
              onPick?.();
            }}
          />
        ))}
      </Wrap>
    </Field>
  );
}
