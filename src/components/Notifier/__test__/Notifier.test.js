import {createStrictNotifee} from '../../../../test/fakes/StrictNotifee';

const HOUR = 60 * 60 * 1000;
const soon = Date.now() + HOUR;
const reminder = (fields) => ({id: 'a', at: soon, title: 'Discard today', body: 'Fern', productId: 'p1', ...fields});
const settle = () => new Promise((resolve) => setImmediate(resolve));

function start(options) {
  const phone = createStrictNotifee(options);
  return {phone, notifier: phone.launch()};
}

async function startShowing(platform, ...reminders) {
  const {phone, notifier} = start({platform});
  await Promise.all(reminders.map(notifier.schedule));
  phone.deliver(soon);
  return {phone, notifier, listener: jest.fn()};
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  test.each([
    ['granted', true],
    ['denied', false],
  ])('a request that is %s gives %s', async (answer, allowed) => {
    const {notifier} = start({platform, permission: 'unasked', answer});
    expect(await notifier.isAllowed()).toBe(false);
    expect(await notifier.requestPermission()).toBe(allowed);
    expect(await notifier.isAllowed()).toBe(allowed);
  });

  test('sees a permission withdrawn in the system settings', async () => {
    const {phone, notifier} = start({platform});
    expect(await notifier.isAllowed()).toBe(true);
    phone.setPermission('denied');
    expect(await notifier.isAllowed()).toBe(false);
  });

  test('gives reminders back as they were given, after a relaunch too', async () => {
    const {phone, notifier} = start({platform});
    const reminders = [reminder(), reminder({id: 'b', at: soon + 1, productId: null})];
    await Promise.all(reminders.map(notifier.schedule));
    expect(await phone.launch().scheduled()).toStrictEqual(reminders);
    expect(phone.waiting().map(({trigger}) => trigger.timestamp)).toEqual([soon, soon + 1]);
  });

  test('replaces a reminder of the same id', async () => {
    const {notifier} = start({platform});
    await notifier.schedule(reminder());
    await notifier.schedule(reminder({at: soon + HOUR}));
    expect(await notifier.scheduled()).toEqual([reminder({at: soon + HOUR})]);
  });

  test('escapes markup on Android only, and lists the plain text', async () => {
    const {phone, notifier} = start({platform});
    const marked = reminder({title: '<b>A&B</b>', body: '<b>A&B</b>\n&amp;'});
    await notifier.schedule(marked);
    const body = '&lt;b&gt;A&amp;B&lt;/b&gt;<br>&amp;amp;';
    const expected = {
      android: {title: '&lt;b&gt;A&amp;B&lt;/b&gt;', body, android: {style: {text: body}}},
      ios: {title: marked.title, body: marked.body},
    };
    expect(phone.waiting()[0].notification).toMatchObject(expected[platform]);
    expect(await notifier.scheduled()).toEqual([marked]);
  });

  test('rejects a past time and keeps the other reminders', async () => {
    const {notifier} = start({platform});
    await notifier.schedule(reminder());
    await expect(notifier.schedule(reminder({id: 'b', at: Date.now()}))).rejects.toThrow('must be in the future');
    expect(await notifier.scheduled()).toEqual([reminder()]);
  });

  test('rejects when the scheduler fails, and works once it recovers', async () => {
    const {phone, notifier} = start({platform});
    phone.fail('createTriggerNotification');
    await expect(notifier.schedule(reminder())).rejects.toThrow('failed');
    phone.recover();
    await notifier.schedule(reminder());
    expect(phone.callsTo('createTriggerNotification')).toHaveLength(2);
    expect(phone.waiting()).toHaveLength(1);
  });

  test('cannot go past the cap', async () => {
    const {phone, notifier} = start({platform});
    const cap = {android: 50, ios: 64}[platform];
    await Promise.allSettled(Array.from({length: cap + 1}, (_, n) => notifier.schedule(reminder({id: `r${n}`}))));
    expect(phone.waiting()).toHaveLength(cap);
    expect(phone.refusals()).toEqual([`Over the cap of ${cap}`]);
  });

  test('lists nothing once the system has emptied its scheduler', async () => {
    const {phone, notifier} = start({platform});
    await notifier.schedule(reminder());
    phone.empty();
    expect(await notifier.scheduled()).toEqual([]);
  });

  test('cancels only the named reminders, and clears only the delivered ones', async () => {
    const [b, c] = ['b', 'c'].map((id) => reminder({id, at: soon + HOUR}));
    const {phone, notifier} = await startShowing(platform, reminder(), b, c);
    await notifier.cancel([]);
    await notifier.cancel(['a', 'b']);
    expect(phone.shown()).toHaveLength(1);
    await notifier.clearShown();
    expect(phone.shown()).toEqual([]);
    expect(await notifier.scheduled()).toEqual([c]);
  });

  test.each(['foreground', 'background'])('reports each tap once in the %s', async (appState) => {
    const {phone, notifier, listener} = await startShowing(platform, reminder(), reminder({id: 'b', productId: null}));
    notifier.onPress(listener);
    await phone.tap('a', appState);
    await phone.tap('b', appState);
    await settle();
    expect(listener.mock.calls).toEqual([[{productId: 'p1'}], [{productId: null}]]);
  });

  test('reports the launching tap once, however late or often the app subscribes', async () => {
    const {phone, listener} = await startShowing(platform, reminder());
    const notifier = phone.launchByTap('a');
    await settle();
    const unsubscribe = notifier.onPress(listener);
    await settle();
    unsubscribe();
    notifier.onPress(listener);
    await settle();
    expect(listener.mock.calls).toEqual([[{productId: 'p1'}]]);
  });

  test('reports the launching tap when the initial notification cannot be read', async () => {
    const {phone, listener} = await startShowing(platform, reminder());
    phone.fail('getInitialNotification');
    phone.launchByTap('a').onPress(listener);
    await settle();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not repeat a launching tap at the next launch', async () => {
    const {phone, listener} = await startShowing(platform, reminder());
    phone.launchByTap('a').onPress(() => {});
    await settle();
    phone.launch().onPress(listener);
    await settle();
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a second tap on a reminder that was scheduled again', async () => {
    const {phone, notifier, listener} = await startShowing(platform, reminder());
    notifier.onPress(listener);
    await phone.tap('a');
    await notifier.schedule(reminder());
    phone.deliver(soon);
    await phone.tap('a');
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('stays quiet for a dismissal, and after unsubscribing', async () => {
    const {phone, notifier, listener} = await startShowing(platform, reminder(), reminder({id: 'b'}));
    const unsubscribe = notifier.onPress(listener);
    await phone.dismiss('a');
    unsubscribe();
    await phone.tap('b');
    await settle();
    expect(listener).not.toHaveBeenCalled();
  });
});

test('a blocked Android channel counts as not allowed', async () => {
  const {phone, notifier} = start({platform: 'android'});
  await notifier.schedule(reminder());
  phone.blockChannels();
  expect(await notifier.isAllowed()).toBe(false);
});

test('scheduling again restores an alarm lost to a force stop on Android', async () => {
  const {phone, notifier} = start({platform: 'android'});
  await Promise.all([reminder(), reminder({id: 'b'})].map(notifier.schedule));
  phone.forceStop();
  await phone.launch().schedule(reminder());
  phone.deliver(soon);
  expect(phone.shown().map(({id}) => id)).toEqual(['a']);
});
