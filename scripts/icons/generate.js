// Renders icon.svg to every launcher icon and launch screen image.
const fs = require('node:fs');
const path = require('node:path');
const {runWithChromium} = require('../../dev/chromium');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSET_CATALOG = 'ios/TenTurns/Images.xcassets';

const SCALE_BY_DENSITY = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const BASE_CSS = `
  html { overflow: hidden }
  body { margin: 0; height: 100vh }
  svg { display: block }`;
// A launcher shows the central 72 units of the 108-unit canvas.
const CROPPED_CSS = 'svg { scale: 1.5 }';
const FOREGROUND_CSS = '#background { display: none }';

const listAndroidImages = ([density, scale]) => [
  {
    outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    pixelSize: 48 * scale,
    css: `${CROPPED_CSS} body { clip-path: inset(4% round 18%) }`,
  },
  {
    outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_round.png`,
    pixelSize: 48 * scale,
    css: `${CROPPED_CSS} body { clip-path: circle(46%) }`,
  },
  {
    outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    pixelSize: 108 * scale,
    css: FOREGROUND_CSS,
  },
];

const IMAGES = [
  ...Object.entries(SCALE_BY_DENSITY).flatMap(listAndroidImages),
  {
    outputPath: `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    pixelSize: 1024,
    css: CROPPED_CSS,
  },
  ...[2, 3].map(scale => ({
    outputPath: `${IOS_ASSET_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    pixelSize: 192 * scale,
    css: `${CROPPED_CSS} ${FOREGROUND_CSS}`,
  })),
];

const generateIcons = async browser => {
  const svg = fs.readFileSync(path.join(__dirname, 'icon.svg'), 'utf8');
  const page = await browser.newPage();
  for (const {outputPath, pixelSize, css} of IMAGES) {
    await page.setViewportSize({width: pixelSize, height: pixelSize});
    await page.setContent(`<style>${BASE_CSS} ${css}</style>${svg}`);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, outputPath),
      omitBackground: true,
    });
    console.log(outputPath);
  }
};

runWithChromium(generateIcons);
