import {useController} from 'react-hook-form';
import {Field} from './Field';
import {Input} from './Input';

export function TextField({control, name, label, hint, hintTone, scanned, onType, ...input}) {
  const {field, fieldState} = useController({control, name});
  const asScanned = scanned && !fieldState.isDirty;
  return (
    <Field label={label} hint={hint} hintTone={hintTone} error={fieldState.error?.message} scanned={asScanned}>
      <Input
        ref={field.ref}
        label={label}
        value={field.value}
        onChangeText={(text) => {
          field.onChange(text);
          onType?.(text);
        }}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
        highlighted={asScanned}
        {...input}
      />
    </Field>
  );
}
