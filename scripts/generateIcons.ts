// Renders every launcher icon and launch logo from assets/icon.svg.
import { readFileSync } from 'node:fs';

import { launchChromium } from '../dev/server/chromium';

interface IconFile {
  path: string;
  edgePx: number;
  css: string;
}

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Vanproof/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const BASE_CSS = 'body { margin: 0 } svg { display: block }';
const ROUNDED_CSS = '#tile { rx: 25% }';
// A launcher shows the central 72 dp of an adaptive icon's 108 dp layer.
const FOREGROUND_CSS = '#tile { display: none } svg { scale: calc(72 / 108) }';

const ICON_FILES: IconFile[] = [
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => [
    {
      path: `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      edgePx: 48 * scale,
      css: ROUNDED_CSS,
    },
    {
      path: `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
      edgePx: 108 * scale,
      css: FOREGROUND_CSS,
    },
  ]),
  {
    path: `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    edgePx: 1024,
    css: '',
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    edgePx: 96 * scale,
    css: ROUNDED_CSS,
  })),
];

async function generateIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { path, edgePx, css } of ICON_FILES) {
      await page.setViewportSize({ width: edgePx, height: edgePx });
      await page.setContent(`<style>${BASE_CSS} ${css}</style>${svg}`);
      await page.screenshot({ path, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
