import { chromium } from '@playwright/test';
import { chromiumOptions } from '../web/chromium';
import { BRAND, DISC, MARK, OUTLINE, SQUARE } from './mark';
import { GRID, toSvg, toVectorDrawable, type Picture } from './picture';
import { writeAsset } from './writeAsset';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/PoloTimer/Images.xcassets';
/** The size at which Android 12 shows a launch icon. Both launch screens use it. */
const LAUNCH_POINTS = 288;

const mark: Picture = { shapes: MARK, side: GRID };
const roundIcon: Picture = { shapes: [DISC, ...MARK], side: 72 };

type Drawing = [file: string, picture: Picture, size: number];

const VECTORS: Drawing[] = [
  ['drawable/mark.xml', mark, GRID],
  ['drawable/mark_outline.xml', { shapes: OUTLINE, side: GRID }, GRID],
  ['drawable/ic_notification.xml', { shapes: OUTLINE, side: 62 }, 24],
  // For Android 7, which has no adaptive icons.
  ['mipmap-anydpi/ic_launcher.xml', roundIcon, 48],
];

const BITMAPS: Drawing[] = [
  ['AppIcon.appiconset/icon.png', { shapes: [SQUARE, ...MARK], side: 76 }, 1024],
  ['LaunchMark.imageset/mark@2x.png', mark, 2 * LAUNCH_POINTS],
  ['LaunchMark.imageset/mark@3x.png', mark, 3 * LAUNCH_POINTS],
];

function writeBrandColor(): void {
  const resources = `<resources>\n  <color name="brand">${BRAND}</color>\n</resources>\n`;
  writeAsset(`${ANDROID}/values/colors.xml`, resources);

  const [red, green, blue] = [1, 3, 5].map(at => `0x${BRAND.slice(at, at + 2)}`);
  const color = { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
  const set = { colors: [{ idiom: 'universal', color }], info: { version: 1, author: 'xcode' } };
  writeAsset(`${IOS}/Brand.colorset/Contents.json`, `${JSON.stringify(set, null, 2)}\n`);
}

async function writeBitmaps(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const [file, picture, pixels] of BITMAPS) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.goto(`data:image/svg+xml,${encodeURIComponent(toSvg(picture))}`);
    writeAsset(`${IOS}/${file}`, await page.screenshot({ omitBackground: true }));
  }
  await browser.close();
}

writeBrandColor();
writeAsset('public/favicon.svg', toSvg(roundIcon));
for (const [file, picture, sizeDp] of VECTORS) {
  writeAsset(`${ANDROID}/${file}`, toVectorDrawable(picture, sizeDp));
}
void writeBitmaps();
