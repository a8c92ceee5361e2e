import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {readDateText} from '../rules/DateText';
import {useTheme} from '../Theme';
import {wording} from '../Wording';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

// A date typed as the box prints it, or picked. Below it stands the day that was understood, or `warningOf(day)`.
export function DayField({Picker, formats, today, max, hint, warningOf, ...props}) {
  const {field} = useController({control: props.control, name: props.name});
  const {isDark} = useTheme();
  const [picking, setPicking] = useState(false);
  const {day} = readDateText(field.value);
  const warning = day && warningOf?.(day);

  function togglePicker() {
    Keyboard.dismiss();
    setPicking(!picking);
  }

  return (
    <>
      <TextField
        keyboardType="numbers-and-punctuation"
        hint={warning || (day ? formats.date(day) : hint)}
        hintTone={warning ? 'soon' : undefined}
        trailing={
          <IconButton
            icon={picking ? 'chevron-up' : 'calendar-blank-outline'}
            tone="primary"
            label={wording.pickDate}
            aria-expanded={picking}
            onPress={togglePicker}
          />
        }
        {...props}
      />
      {picking && (
        <Picker
          mode="date"
          value={day ?? today}
          max={max}
          label={wording.pickDate}
          dark={isDark}
          region={formats.region}
          onChange={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
