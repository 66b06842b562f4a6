import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {
  ANDROID_SOURCE_PATH,
  IOS_SOURCE_PATH,
  ROOT_PATH,
} from './projectPaths';

const ACCENT = '#FBBF24';
const ON_ACCENT = '#1C1917';
const MARK_UNITS = 96;
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

const MARK = readFileSync(
  path.join(ROOT_PATH, 'assets/mark.svg'),
  'utf8',
).replace(/<\/?svg[^>]*>/g, '');
/** The key without its tile. */
const GLYPH = MARK.replace(/<rect[^>]*>/, '');

interface Icon {
  filePath: string;
  content: string;
  sizePx: number;
  /** The side of the canvas in mark units; the mark is centred on it. */
  canvasUnits: number;
  /** An opaque fill. The App Store rejects a default icon with an alpha channel. */
  background?: string;
}

function recolorGlyph(color: string): string {
  return GLYPH.replaceAll(ON_ACCENT, color);
}

function listAndroidIcons(): Icon[] {
  const resourcesPath = path.join(ANDROID_SOURCE_PATH, 'main/res');
  return Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => [
    {
      // Keeps the glyph inside the 66 dp safe zone of the 108 dp layer.
      filePath: `${resourcesPath}/mipmap-${density}/ic_launcher_foreground.png`,
      content: GLYPH,
      sizePx: 108 * scale,
      canvasUnits: 156,
    },
    {
      filePath: `${resourcesPath}/drawable-${density}/ic_notification.png`,
      content: recolorGlyph('#FFFFFF'),
      sizePx: 24 * scale,
      canvasUnits: 76,
    },
    {
      filePath: `${resourcesPath}/drawable-${density}/splash_logo.png`,
      content: MARK,
      sizePx: 288 * scale,
      canvasUnits: 288,
    },
  ]);
}

function listIosIcons(): Icon[] {
  const catalogPath = path.join(IOS_SOURCE_PATH, 'Images.xcassets');
  const appIcons = [
    { name: 'AppIcon', content: GLYPH, background: ACCENT },
    { name: 'AppIcon-dark', content: recolorGlyph(ACCENT) },
    {
      name: 'AppIcon-tinted',
      content: recolorGlyph('#FFFFFF'),
      background: '#000000',
    },
  ].map(({ name, ...appearance }) => ({
    ...appearance,
    filePath: `${catalogPath}/AppIcon.appiconset/${name}.png`,
    sizePx: 1024,
    canvasUnits: MARK_UNITS,
  }));
  const splashLogos = [2, 3].map((scale) => ({
    filePath: `${catalogPath}/SplashLogo.imageset/SplashLogo@${scale}x.png`,
    content: MARK,
    sizePx: MARK_UNITS * scale,
    canvasUnits: MARK_UNITS,
  }));
  return [...appIcons, ...splashLogos];
}

const PLAY_STORE_ICON: Icon = {
  filePath: path.join(
    ROOT_PATH,
    'fastlane/metadata/android/en-US/images/icon.png',
  ),
  content: `<rect width="${MARK_UNITS}" height="${MARK_UNITS}" fill="${ACCENT}"/>${GLYPH}`,
  sizePx: 512,
  canvasUnits: MARK_UNITS,
};

async function writeIcon(icon: Icon): Promise<void> {
  const { filePath, content, sizePx, canvasUnits, background } = icon;
  const origin = (MARK_UNITS - canvasUnits) / 2;
  const viewBox = `${origin} ${origin} ${canvasUnits} ${canvasUnits}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${content}</svg>`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .png({ compressionLevel: 9 })
    .toFile(filePath);
}

void Promise.all(
  [...listAndroidIcons(), ...listIosIcons(), PLAY_STORE_ICON].map(writeIcon),
);
