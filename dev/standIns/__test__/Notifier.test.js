import {createStandInNotifier} from '../Notifier';

const reminder = {id: 'a', at: 100, title: 'Hazel Glow', body: 'Discard today', productId: 'p'};

test.each([
  ['unasked', true],
  ['denied', false],
])('a request while %s gives %s', async (permission, granted) => {
  const notifier = createStandInNotifier({permission});
  expect(await notifier.isAllowed()).toBe(false);
  expect(await notifier.requestPermission()).toBe(granted);
});

test('neither lists nor accepts a reminder whose time has come', async () => {
  let time = 0;
  const notifier = createStandInNotifier({now: () => time});
  await notifier.schedule(reminder);
  expect(await notifier.scheduled()).toEqual([reminder]);
  time = reminder.at;
  expect(await notifier.scheduled()).toEqual([]);
  await expect(notifier.schedule(reminder)).rejects.toThrow('future');
});

test('reports a cold tap once', async () => {
  const notifier = createStandInNotifier({now: () => 0});
  await notifier.schedule(reminder);
  notifier.tap('a', {cold: true});
  const listener = jest.fn();
  notifier.onPress(listener);
  notifier.onPress(listener);
  await Promise.resolve();
  expect(listener.mock.calls).toEqual([[{productId: 'p'}]]);
});
