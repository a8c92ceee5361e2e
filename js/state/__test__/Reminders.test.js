import {launchPhone, never, settle} from '../../../test/fakes/Phone';
import {aPair, aProduct, inDays, someSettings} from '../../../test/fakes/Records';
import {createStrictNotifee} from '../../../test/fakes/StrictNotifee';
import {setZone} from '../../../test/fakes/Zone';
import {selectCards} from '../Selectors';

const opening = {productId: 'product', source: 'sealedBox'};
const onePair = {pairs: [aPair()]};
const usualTimes = ['2027-02-04 09:00', '2027-02-09 09:00'];

describe.each(['ios', 'android'])('on %s', (platform) => {
  let notifee, phone;

  async function launch(data, {permission, answer, ...options} = {}) {
    notifee = createStrictNotifee({platform, permission, answer});
    phone = await launchPhone({notifee, data: {products: [aProduct()], ...data}, ...options});
  }
  const act = (name, input) => phone.actions[name](input).then(settle);
  const times = () =>
    notifee.waiting().map(({trigger}) => new Date(trigger.timestamp).toLocaleString('sv').slice(0, 16));
  const bodies = () => notifee.waiting().map(({notification}) => notification.body);
  const touches = () =>
    ['createTriggerNotification', 'cancelTriggerNotificationsWithIds'].map((name) => notifee.callsTo(name).length);

  afterEach(() => expect(notifee.refusals()).toEqual([]));

  test.each([
    [{cycle: 'monthly'}, '10:00', usualTimes],
    [{cycle: 'monthly', replaceAfterDays: 14}, '10:00', ['2027-01-21 09:00', '2027-01-24 09:00']],
    [{cycle: 'yearly'}, '10:00', ['2027-12-11 09:00', '2028-01-10 09:00']],
    [{boxExpiry: '2027-01-12'}, '08:00', ['2027-01-10 09:00', '2027-01-12 09:00']],
    [{boxExpiry: '2027-01-09'}, '08:00', []],
    [{cycle: 'daily'}, '08:00', ['2027-01-10 09:00']],
    [{cycle: 'daily'}, '09:00', []],
    [{cycle: 'daily'}, '10:00', []],
  ])('%j opened at %s reminds at %j', async (fields, time, expected) => {
    await launch({products: [aProduct(fields)]}, {at: `2027-01-10T${time}`});
    await act('openPair', opening);
    expect([phone.state().pairs.length, times()]).toEqual([1, expected]);
  });

  test.each([
    ['2027-03-28', '03:30'],
    ['2027-10-31', '02:30'],
  ])('02:30 in Berlin on %s gives exactly one, at %s', async (day, time) => {
    const data = {pairs: [aPair({discardBy: day})], settings: someSettings({reminderTime: '02:30'})};
    await launch(data, {zone: 'Europe/Berlin', at: `${day}T00:10`});
    expect(times()).toEqual([`${day} ${time}`]);
    const [{trigger}] = notifee.waiting();
    notifee.deliver(trigger.timestamp);
    await phone.resume(trigger.timestamp + 40 * 60_000);
    expect([notifee.shown().length, times()]).toEqual([1, []]);
  });

  test('09:00 stays 09:00 across a clock change and a zone change', async () => {
    const instants = () => notifee.waiting().map(({trigger}) => new Date(trigger.timestamp).toISOString().slice(5, 16));
    await launch({pairs: [aPair({discardBy: '2027-03-30'})]}, {zone: 'Europe/Berlin'});
    expect(instants()).toEqual(['03-25T08:00', '03-30T07:00']);
    setZone('Asia/Tokyo');
    await phone.resume();
    expect(instants()).toEqual(['03-25T00:00', '03-30T00:00']);
  });

  test('100 open pairs fill the nearest 50 days, and the rest follow on resume', async () => {
    const fiftyFrom = (first) => Array.from({length: 50}, (_, index) => `${inDays(first + index)} 09:00`);
    await launch({
      pairs: Array.from({length: 100}, (_, index) => aPair({id: `${index}`, discardBy: inDays(100 - index)})),
    });
    expect(times()).toEqual(fiftyFrom(1));
    await phone.resume(`${inDays(30)}T12:00`);
    expect(times()).toEqual(fiftyFrom(31));
  });

  test.each(['empty', 'forceStop'])('reminders still fire after "%s" and a launch', async (mishap) => {
    await launch(onePair);
    notifee[mishap]();
    await phone.launch();
    expect(times()).toEqual(usualTimes);
    notifee.deliver(Infinity);
    expect(notifee.shown()).toHaveLength(2);
  });

  test.each([
    ['undo', () => phone.state().toast.id],
    ['discardPair', () => ({pairId: phone.state().pairs[0].id})],
    ['deleteProduct', aProduct],
    ['changeSettings', () => ({notificationsOn: false})],
  ])('%s cancels them', async (name, inputOf) => {
    await launch();
    await act('openPair', opening);
    expect(times()).toEqual(usualTimes);
    await act(name, inputOf());
    expect(times()).toEqual([]);
  });

  test('Delete all data clears the waiting and the shown', async () => {
    await launch(onePair);
    notifee.deliver(Date.parse('2027-02-05'));
    await act('deleteAllData');
    expect([notifee.waiting(), notifee.shown()]).toEqual([[], []]);
  });

  test('a brand with markup shows as it was typed', async () => {
    await launch({...onePair, products: [aProduct({brand: '<b>A&B</b>'})]});
    expect(bodies()[0]).toContain(platform === 'ios' ? '<b>A&B</b>' : '&lt;b&gt;A&amp;B&lt;/b&gt;');
  });

  test.each(['createTriggerNotification', 'getTriggerNotifications', 'getNotificationSettings', 'requestPermission'])(
    'an error in %s never fails the action, and resuming mends it',
    async (method) => {
      await launch();
      notifee.fail(method);
      await act('openPair', opening);
      expect(phone.state()).toMatchObject({pairs: [{}], toast: {tone: 'plain'}, toastHeld: false});
      notifee.recover();
      await phone.resume();
      expect(times()).toEqual(usualTimes);
    },
  );

  test("one day's reminders merge and name the lenses, and a cold tap names a product only if there is one", async () => {
    await launch({
      products: [aProduct(), aProduct({id: 'fern', colorName: 'Fern'})],
      pairs: [aPair(), aPair({id: 'b', productId: 'fern', discardBy: inDays(35)})],
    });
    expect(times()).toEqual([...usualTimes, '2027-02-14 09:00']);
    expect(bodies()[1]).toMatch(/Hazel Glow: discard today.*Fern: 5 days left/s);
    notifee.deliver(Infinity);
    const opened = [];
    for (const {id} of notifee.shown()) {
      notifee.launchByTap(id).onPress(({productId}) => opened.push(productId));
      await settle();
    }
    expect(opened).toEqual(['product', null, 'fern']);
  });

  test('only what changed is touched', async () => {
    await launch(onePair);
    await act('wearToday', opening);
    await act('saveProduct', {productId: 'product', fields: {notes: 'For parties'}});
    await phone.resume('2027-01-11T10:00');
    expect(touches()).toEqual([2, 0]);
    await act('openPair', opening);
    expect(touches()).toEqual([4, 0]);
    await phone.undo().then(settle);
    expect([touches(), times()]).toEqual([[4, 1], usualTimes]);
  });

  test('a new name or time reaches the waiting reminders', async () => {
    await launch(onePair);
    await act('saveProduct', {productId: 'product', fields: {colorName: 'Moss'}});
    expect(bodies()).toEqual([expect.stringContaining('Moss'), expect.stringContaining('Moss')]);
    await act('changeSettings', {reminderTime: '21:15'});
    expect(times()).toEqual(['2027-02-04 21:15', '2027-02-09 21:15']);
  });

  test.each(['products', 'pairs', 'settings'])('they stay as they are while %s cannot be read', async (key) => {
    await launch({...onePair, settings: someSettings({reminderTime: '07:00'})});
    phone.disk.unreadable.add(key);
    await phone.launch();
    expect(times()).toEqual(['2027-02-04 07:00', '2027-02-09 07:00']);
  });

  test('the lens case is due 90 days after it was replaced, and merges with lenses', async () => {
    await launch({pairs: [aPair({discardBy: '2027-04-10'})]});
    await act('changeSettings', {caseReminderOn: true});
    expect(bodies()[1]).toMatch(/Hazel Glow.*lens case/s);
    await phone.resume('2027-04-06T12:00');
    await act('replaceCase');
    expect(times()).toEqual(['2027-04-10 09:00', '2027-07-05 09:00']);
    expect(bodies().map((body) => body.includes('lens case'))).toEqual([false, true]);
    await phone.undo().then(settle);
    expect(times()).toEqual(['2027-04-10 09:00']);
  });

  test.each([
    ['granted', usualTimes],
    ['denied', []],
  ])('permission is asked for once, at the first pair, and badges show when it is %s', async (answer, expected) => {
    await launch({}, {permission: 'unasked', answer});
    expect(notifee.callsTo('requestPermission')).toHaveLength(0);
    await act('openPair', opening);
    await phone.launch();
    await act('openPair', opening);
    expect([notifee.callsTo('requestPermission').length, times()]).toEqual([1, expected]);
    await phone.resume('2027-02-05T12:00');
    expect(phone.state().notificationsAllowed).toBe(answer === 'granted');
    expect(selectCards(phone.state())).toMatchObject([{alert: 'soon'}]);
  });

  test('permission given later in the system settings takes effect on resume', async () => {
    await launch(onePair, {permission: 'denied'});
    notifee.setPermission('granted');
    await phone.resume();
    expect(times()).toEqual(usualTimes);
  });

  test('an unanswered permission prompt does not block undo', async () => {
    await launch({}, {permission: 'unasked'});
    const start = notifee.launch;
    notifee.launch = () => ({...start(), requestPermission: never});
    await phone.launch();
    await act('openPair', opening);
    expect(phone.state().toastHeld).toBe(true);
    await phone.undo();
    expect(phone.disk.data()).toMatchObject({products: [{sealedBoxes: 2}], pairs: []});
  });

  test('a new phone asks for permission when a restore brings only a lens case reminder', async () => {
    await launch({settings: someSettings({caseReminderOn: true, caseReplacedOn: inDays(0), askedToNotify: true})});
    const backup = await phone.exportText();
    await launch({}, {permission: 'unasked'});
    await phone.restore(backup).then(settle);
    expect(times()).toEqual(['2027-04-10 09:00']);
  });
});
