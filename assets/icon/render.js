/* eslint-env node */

// Renders the native projects' PNGs from the two drawings: node assets/icon/render.js <path to Chromium>
const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');

const android = path.join(__dirname, '../../android/app/src/main/res');
const ios = path.join(__dirname, '../../ios/Limbal/Images.xcassets');
const ground = '#0b2f31';
const densities = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// `share` is the part of the side that the drawing takes. Android masks off the outer third of an adaptive icon.
const pictures = [
  {file: `${ios}/AppIcon.appiconset/AppIcon.png`, side: 1024, share: 0.76, background: ground},
  ...[2, 3].map((scale) => ({file: `${ios}/LaunchMark.imageset/LaunchMark@${scale}x.png`, side: 144 * scale})),
  {file: `${android}/drawable-xxhdpi/launch_mark.png`, side: 864, share: 0.5},
  ...Object.entries(densities).flatMap(([density, scale]) => {
    const [mipmap, drawable] = [`${android}/mipmap-${density}`, `${android}/drawable-${density}`];
    return [
      {file: `${mipmap}/ic_launcher.png`, side: 48 * scale, share: 0.76, background: ground, radius: '50%'},
      {file: `${mipmap}/ic_launcher_foreground.png`, side: 108 * scale, share: 0.5},
      {file: `${mipmap}/ic_launcher_monochrome.png`, side: 108 * scale, share: 0.44, drawing: 'silhouette'},
      {file: `${drawable}/ic_notification.png`, side: 24 * scale, share: 0.84, drawing: 'silhouette'},
    ];
  }),
];

async function render(page, {file, side, share = 1, drawing = 'mark', background = 'none', radius = 0}) {
  await page.setViewportSize({width: side, height: side});
  await page.setContent(`
    <style>
      div {position: fixed; inset: 0; background: ${background}; border-radius: ${radius}}
      svg {display: block; scale: ${share}}
    </style>
    <div>${fs.readFileSync(path.join(__dirname, `${drawing}.svg`), 'utf8')}</div>`);
  // The App Store refuses an icon that has an alpha channel.
  await page.screenshot({path: file, omitBackground: !file.endsWith('AppIcon.png')});
}

async function renderAll(executablePath) {
  const browser = await chromium.launch({executablePath});
  const page = await browser.newPage();
  for (const picture of pictures) {
    await render(page, picture);
  }
  await browser.close();
}

renderAll(process.argv[2]);
