import {expect, test as base} from '@playwright/test';
import {createApp} from './App';
import {now, timezoneId} from './Records';

export {expect};

export const isLocal = (url, baseURL) => /^(blob|data):/.test(url) || new URL(url).host === new URL(baseURL).host;

export const test = base.extend({
  timezoneId,

  async app({page, context, baseURL}, provide) {
    const [errors, requests] = [[], []];
    context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    context.on('weberror', (failure) => errors.push(failure.error().stack));
    context.on('request', (request) => requests.push(request.url()));
    page.on('websocket', (socket) => requests.push(socket.url()));
    await page.clock.install({time: now});

    await provide({...(await createApp(page)), requests});

    expect.soft(errors, 'console and page errors').toEqual([]);
    expect(
      requests.filter((url) => !isLocal(url, baseURL)),
      'requests that left the origin',
    ).toEqual([]);
  },
});
