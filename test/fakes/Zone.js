/* eslint-env jest */

export function setZone(zone) {
  global.setProcessZone(zone);
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
}
