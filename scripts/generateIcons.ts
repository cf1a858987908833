// Renders the app icons and the launch images from assets/mark.svg.
import { chromium, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import which from 'which';

interface ImageSpec {
  path: string;
  sizePixels: number;
  /** The tile's width as a fraction of the image's. */
  markScale: number;
  tileShape: keyof typeof TILE_STYLES;
}

const TILE_STYLES = { rounded: '', square: 'rx: 0', none: 'display: none' };

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_ASSETS = 'ios/Dotworth/Images.xcassets';

const ADAPTIVE_ICON_DP = 108;
/** Keeps both dots inside the 66 dp circle that no launcher mask crops. */
const ADAPTIVE_MARK_DP = 62;
const SPLASH_ICON_DP = 288;
const LAUNCH_MARK_DP = 96;

const IMAGE_SPECS: ImageSpec[] = [
  // iOS rounds the corners itself, and the App Store rejects an icon with an alpha channel.
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    sizePixels: 1024,
    markScale: 1,
    tileShape: 'square',
  },
  ...[2, 3].map<ImageSpec>(scale => ({
    path: `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    sizePixels: LAUNCH_MARK_DP * scale,
    markScale: 1,
    tileShape: 'rounded',
  })),
  ...Object.entries(ANDROID_DENSITIES).map<ImageSpec>(([density, scale]) => ({
    path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    sizePixels: ADAPTIVE_ICON_DP * scale,
    markScale: ADAPTIVE_MARK_DP / ADAPTIVE_ICON_DP,
    tileShape: 'none',
  })),
  {
    path: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_mark.png`,
    sizePixels: SPLASH_ICON_DP * ANDROID_DENSITIES.xxxhdpi,
    markScale: LAUNCH_MARK_DP / SPLASH_ICON_DP,
    tileShape: 'rounded',
  },
];

async function renderImage(
  page: Page,
  markSvg: string,
  spec: ImageSpec,
): Promise<void> {
  await page.setViewportSize({
    width: spec.sizePixels,
    height: spec.sizePixels,
  });
  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0 }
      svg { width: ${spec.markScale * 100}vw }
      #tile { ${TILE_STYLES[spec.tileShape]} }
    </style>
    ${markSvg}`);
  await page.screenshot({
    path: spec.path,
    omitBackground: spec.tileShape !== 'square',
  });
}

async function generateIcons(): Promise<void> {
  const markSvg = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-background-networking'],
  });
  try {
    const page = await browser.newPage();
    for (const spec of IMAGE_SPECS) {
      await renderImage(page, markSvg, spec);
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
