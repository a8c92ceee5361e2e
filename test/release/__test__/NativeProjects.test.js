import fs from 'node:fs';
import path from 'node:path';
import app from '../../../app.json';

// The native projects repeat these facts, and no compiler checks that the copies agree.
const root = path.resolve(__dirname, '../../..');
const read = (file) => fs.readFileSync(path.join(root, file), 'utf8');
const xcodeProject = read('ios/Limbal.xcodeproj/project.pbxproj');
const fonts = fs.readdirSync(path.join(root, 'assets/fonts')).filter((name) => name.endsWith('.ttf'));

test('both Xcode configurations have the version in app.json', () => {
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = ).*(?=;)/g)).toEqual([app.version, app.version]);
});

test('both projects start the component that the entries register', () => {
  expect(read('ios/Limbal/AppDelegate.swift')).toContain(`ModuleName: String { "${app.name}" }`);
  expect(read('android/app/src/main/java/app/limbal/MainActivity.kt')).toContain(`Name(): String = "${app.name}"`);
});

test.each(fonts)('the iOS app ships and declares %s', (font) => {
  expect(xcodeProject).toContain(`${font} in Resources`);
  expect(read('ios/Limbal/Info.plist')).toContain(`<string>${font}</string>`);
});
