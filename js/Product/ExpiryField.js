import {DayField} from '../controls/DayField';
import {useDates} from '../state/Hooks';
import {wording} from '../Wording';

const words = wording.form;

export function ExpiryField(props) {
  const dates = useDates();
  return (
    <DayField
      name="boxExpiry"
      label={words.boxExpiry}
      hint={words.expiryHint}
      placeholder={words.expiryExample}
      warningOf={(day) => day < dates.today && words.pastExpiry(dates.formats.date(day))}
      {...dates}
      {...props}
    />
  );
}
