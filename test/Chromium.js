const fs = require('node:fs');
const path = require('node:path');

const commands = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium() {
  const {CHROMIUM_PATH, PATH} = process.env;
  const onPath = commands.flatMap((command) => PATH.split(path.delimiter).map((folder) => path.join(folder, command)));
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find((file) => fs.existsSync(file));
  if (!found) {
    const place = CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH';
    throw new Error(`There is no Chromium ${place}. Install it, or set CHROMIUM_PATH to a Chromium or Chrome program.`);
  }
  return found;
}

exports.launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--no-first-run',
  ],
};
