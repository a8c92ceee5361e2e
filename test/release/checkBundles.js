const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {isDevelopmentOnly, projectFiles} = require('./Sources');

const root = path.resolve(__dirname, '../..');
const folderOf = (name) => path.dirname(require.resolve(`${name}/package.json`));
const cli = path.join(folderOf('react-native'), 'cli.js');
const compilers = {darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe'};
const hermesc = path.join(folderOf('hermes-compiler'), 'hermesc', compilers[process.platform]);

const targets = [
  {name: 'android-release', platform: 'android', entry: 'index.js', dev: false},
  {name: 'ios-release', platform: 'ios', entry: 'index.js', dev: false},
  {name: 'android-debug', platform: 'android', entry: 'dev/index.phone.js', dev: true},
];

const run = (program, args) => execFileSync(program, args, {cwd: root, stdio: ['ignore', 'ignore', 'inherit']});

function build({name, platform, entry, dev}) {
  const folder = path.join(root, 'build', name);
  const [bundle, map, bytecode] = ['main.jsbundle', 'main.map', 'main.hbc'].map((file) => path.join(folder, file));
  fs.rmSync(folder, {recursive: true, force: true});
  fs.mkdirSync(folder, {recursive: true});
  run(process.execPath, [
    cli,
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entry}`,
    `--dev=${dev}`,
    // Gradle and Xcode leave minifying to Hermes too.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${map}`,
    `--assets-dest=${folder}`,
  ]);
  run(hermesc, ['-emit-binary', '-w', dev ? '-Og' : '-O', '-out', bytecode, bundle]);
  const {sources} = JSON.parse(fs.readFileSync(map, 'utf8'));
  return {files: projectFiles(sources, root), bytes: fs.statSync(bytecode).size};
}

function problemsOf({entry, dev}, files) {
  // If the map's paths were misread, a stray file would pass unseen.
  if (!files.includes(entry)) {
    return [`the source map does not list ${entry}`];
  }
  return dev ? [] : files.filter(isDevelopmentOnly).map((file) => `${file} must not ship`);
}

for (const target of targets) {
  const {files, bytes} = build(target);
  console.log(`${target.name}: ${files.length} project files, ${(bytes / 1e6).toFixed(1)} MB of Hermes bytecode`);
  for (const problem of problemsOf(target, files)) {
    console.error(`${target.name}: ${problem}`);
    process.exitCode = 1;
  }
}
