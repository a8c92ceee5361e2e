import {useColorScheme} from 'react-native';
import {useStore} from 'zustand';
import {clock} from '../browser/Clock';
import {DateTimePicker} from '../browser/DateTimePicker';
import {records} from '../browser/Records';
import {coinStore, notifier} from '../browser/Services';
import {switches} from '../browser/Switches';
import {controls} from './Controls';
import {Card, Choice, Toggle} from './Fields';
import {cameras, daySteps, permissions, storeOutcomes, textEngines} from './Options';
import {Reminders} from './Reminders';

const thenRelaunch = (change) => async (value) => {
  await change(value);
  location.reload();
};

// Services are handed in at launch, so taking one away or giving it back needs another.
const changeService = (change, current) => (next) =>
  ([current, next].includes('none') ? thenRelaunch(change) : change)(next);

export function Panel({coversApp}) {
  return (
    <aside className="dev-panel" aria-label="Dev panel">
      <header>
        <h1>Dev panel</h1>
        {coversApp && <a href="#">Back to the app</a>}
      </header>
      <div className="cards">
        <DataCard />
        <DateCard />
        <RemindersCard />
        <StoreCard />
        <SmartParseCard />
        <DeviceCard />
      </div>
    </aside>
  );
}

function DataCard() {
  return (
    <Card title="Data">
      <div className="row">
        <button className="main" onClick={thenRelaunch(controls.loadSampleShelf)}>
          Load sample shelf
        </button>
        <button onClick={thenRelaunch(controls.eraseEverything)}>Erase everything</button>
      </div>
    </Card>
  );
}

function DateCard() {
  const {dayOffset} = useStore(switches);
  const dark = useColorScheme() === 'dark';
  return (
    <Card title="Date">
      <DateTimePicker
        mode="date"
        label="Today in the app"
        dark={dark}
        value={controls.today()}
        onChange={controls.setDay}
      />
      <div className="row">
        {daySteps.map(([days, text]) => (
          <button key={days} onClick={() => controls.moveDays(days)}>
            {text}
          </button>
        ))}
        <button disabled={dayOffset === 0} onClick={controls.resetDay}>
          Reset date
        </button>
      </div>
    </Card>
  );
}

function RemindersCard() {
  const {permission} = useStore(notifier.state);
  // Moving the date delivers reminders.
  useStore(switches, (state) => state.dayOffset);
  return (
    <Card title="Reminders">
      <Choice
        label="Notification permission"
        options={permissions}
        value={permission}
        onChange={controls.setNotificationPermission}
      />
      <Reminders now={clock.now()} />
    </Card>
  );
}

function StoreCard() {
  const {hasCoinStore} = useStore(switches);
  const {outcome, pending} = useStore(coinStore.state);
  const chosen = hasCoinStore ? outcome : 'none';
  return (
    <Card title="Coin store">
      <Choice
        label="Purchase outcome"
        options={storeOutcomes}
        value={chosen}
        onChange={changeService(controls.setStoreOutcome, chosen)}
      />
      <div className="row">
        <button disabled={pending.length === 0} onClick={controls.approvePending}>
          Approve pending purchase
        </button>
      </div>
    </Card>
  );
}

function SmartParseCard() {
  const {textEngine, camera} = useStore(switches);
  return (
    <Card title="Smart Parse">
      <Choice
        label="Text engine"
        options={textEngines}
        value={textEngine}
        onChange={changeService(controls.setTextEngine, textEngine)}
      />
      <Choice label="Camera" options={cameras} value={camera} onChange={controls.setCamera} />
    </Card>
  );
}

function DeviceCard() {
  const {failWrites, textZoom} = useStore(switches);
  const sharedText = useStore(records, ({shares}) => shares.findLast((share) => share.text)?.text);
  return (
    <Card title="Device">
      <div className="row">
        <Toggle label="Fail storage writes" value={failWrites} onChange={controls.setFailWrites} />
        <Toggle
          label="200% text"
          value={textZoom === 2}
          onChange={thenRelaunch((on) => controls.setTextZoom(on ? 2 : 1))}
        />
      </div>
      <label>
        <small>Last shared text</small>
        <output>{sharedText ?? 'Nothing shared yet.'}</output>
      </label>
    </Card>
  );
}
