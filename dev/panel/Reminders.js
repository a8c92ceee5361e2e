import {useStore} from 'zustand';
import {notifier} from '../browser/Services';
import {controls} from './Controls';

const when = new Intl.DateTimeFormat(undefined, {dateStyle: 'medium', timeStyle: 'short'});

function launchFrom(id) {
  controls.tapReminder(id, {cold: true});
  location.reload();
}

export function Reminders({now}) {
  const {reminders} = useStore(notifier.state);
  if (reminders.length === 0) {
    return <p>Nothing is scheduled.</p>;
  }
  return (
    <ul aria-label="Reminders">
      {reminders
        .toSorted((a, b) => a.at - b.at)
        .map(({id, at, title, body}) => (
          <li key={id}>
            <button className="reminder" onClick={() => controls.tapReminder(id)}>
              <small>
                {at > now ? 'Due' : 'Delivered'} {when.format(at)}
              </small>
              <b>{title}</b>
              {body}
            </button>
            <button aria-label={`Cold start from ${title}`} onClick={() => launchFrom(id)}>
              Cold start
            </button>
          </li>
        ))}
    </ul>
  );
}
