import {isDevelopmentOnly, projectFiles} from '../Sources';

test("finds the project's development files in a source map, wherever the project is kept", () => {
  const root = '/home/dev/test/limbal';
  const strays = ['dev/standIns/CoinStore.js', 'test/fakes/StrictNotifee.js', 'js/rules/__test__/Shelves.js'];
  const shipped = ['index.js', 'js/latest/dev.js', 'node_modules/a/dev/b.js', 'node_modules/a/__test__/b.js'];
  const sources = ['__prelude__', ...[...shipped, ...strays].map((file) => `${root}/${file}`)];
  expect(projectFiles(sources, root).filter(isDevelopmentOnly)).toEqual(strays);
});
