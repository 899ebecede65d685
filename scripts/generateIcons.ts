/** Writes both platforms' app icons, launch logos and colors from the logo and the theme tokens. */

import type { Sharp } from 'sharp';
import type { Colors } from '@/assets/theme/colors';

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { logoGeometry } from '@/assets/logo';
import { darkColors, evidenceColors, lightColors } from '@/assets/theme/colors';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/RangeSeal/Images.xcassets';
const XML_HEADER = '<?xml version="1.0" encoding="utf-8"?>\n<!-- npm run generate:assets -->';

const LOGO_BOX_SIDE = 64;
/** Equals the size of the logo on the app's first screen. */
const LAUNCH_LOGO_DP = 96;
const ANDROID_SPLASH_CANVAS_DP = 288;
const ANDROID_ICON = { canvasDp: 108, logoDp: 54 };
const IOS_ICON = { canvasPx: 1024, logoPx: 740 };
const IOS_SCALES = [2, 3];
const IOS_THEMES = [
  { name: 'light', colors: lightColors, appearances: undefined },
  { name: 'dark', colors: darkColors, appearances: [{ appearance: 'luminosity', value: 'dark' }] },
];

type LogoColors = Pick<Colors, 'primary' | 'onPrimary'>;

interface Layer {
  pathData: string;
  color: string;
}

const iconBackground = lightColors.primary;
const iconColors: LogoColors = { primary: lightColors.onPrimary, onPrimary: iconBackground };

function getCirclePath(radius: number): string {
  const { x, y } = logoGeometry.center;
  const arc = `A${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`;
}

/** Each layer is filled with the even-odd rule. */
function listLayers({ primary, onPrimary }: LogoColors): Layer[] {
  const { shieldPath, ringRadius, ringStrokeWidth, dotRadius } = logoGeometry;
  const ringEdges = [ringRadius + ringStrokeWidth / 2, ringRadius - ringStrokeWidth / 2];
  return [
    { pathData: shieldPath, color: primary },
    { pathData: ringEdges.map((radius) => getCirclePath(radius)).join(''), color: onPrimary },
    { pathData: getCirclePath(dotRadius), color: evidenceColors.hitMarker },
  ];
}

/** Returns the size of the canvas, and the logo's offset in it, in the logo's units. */
function getViewport(canvasSide: number, logoSide: number): { side: number; offset: number } {
  const side = (LOGO_BOX_SIDE * canvasSide) / logoSide;
  return { side, offset: (side - LOGO_BOX_SIDE) / 2 };
}

function formatVectorDrawable(layers: Layer[], canvasDp: number, logoDp: number): string {
  const { side, offset } = getViewport(canvasDp, logoDp);
  const paths = layers.map(
    ({ pathData, color }) => `        <path
            android:fillColor="${color}"
            android:fillType="evenOdd"
            android:pathData="${pathData}" />`,
  );
  return `${XML_HEADER}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvasDp}dp"
    android:height="${canvasDp}dp"
    android:viewportWidth="${side}"
    android:viewportHeight="${side}">
    <group android:translateX="${offset}" android:translateY="${offset}">
${paths.join('\n')}
    </group>
</vector>
`;
}

function formatAndroidColors({ background, primary, onPrimary }: Colors): string {
  return `${XML_HEADER}
<resources>
    <color name="brand_background">${background}</color>
    <color name="brand_on_primary">${onPrimary}</color>
    <color name="brand_primary">${primary}</color>
    <color name="icon_background">${iconBackground}</color>
</resources>
`;
}

function renderLogo(colors: LogoColors, canvasPx: number, logoPx: number): Sharp {
  const { side, offset } = getViewport(canvasPx, logoPx);
  const paths = listLayers(colors).map(
    ({ pathData, color }) => `<path d="${pathData}" fill="${color}" fill-rule="evenodd"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${canvasPx}" height="${canvasPx}"
    viewBox="${-offset} ${-offset} ${side} ${side}">${paths.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png();
}

async function writeOutput(filePath: string, content: string | Buffer): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

function writeCatalogEntry(directoryName: string, contents: object): Promise<void> {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  return writeOutput(`${IOS_CATALOG}/${directoryName}/Contents.json`, `${json}\n`);
}

async function writeAndroidResources(): Promise<void> {
  const { canvasDp, logoDp } = ANDROID_ICON;
  const iconLayers = listLayers(iconColors);
  // As one even-odd path, the ring and the dot are holes in the shield.
  const silhouette = {
    pathData: iconLayers.map((layer) => layer.pathData).join(''),
    color: '#000',
  };
  const launchLayers = listLayers({
    primary: '@color/brand_primary',
    onPrimary: '@color/brand_on_primary',
  });
  const resources = {
    'drawable/ic_launcher_foreground.xml': formatVectorDrawable(iconLayers, canvasDp, logoDp),
    'drawable/ic_launcher_monochrome.xml': formatVectorDrawable([silhouette], canvasDp, logoDp),
    'drawable/launch_logo.xml': formatVectorDrawable(
      launchLayers,
      ANDROID_SPLASH_CANVAS_DP,
      LAUNCH_LOGO_DP,
    ),
    'values/colors.xml': formatAndroidColors(lightColors),
    'values-night/colors.xml': formatAndroidColors(darkColors),
  };
  for (const [name, xml] of Object.entries(resources)) {
    await writeOutput(`${ANDROID_RESOURCES}/${name}`, xml);
  }
}

async function writeIosIcon(): Promise<void> {
  const { canvasPx, logoPx } = IOS_ICON;
  // The App Store refuses an icon with an alpha channel.
  const icon = renderLogo(iconColors, canvasPx, logoPx).flatten({ background: iconBackground });
  await writeOutput(`${IOS_CATALOG}/AppIcon.appiconset/icon.png`, await icon.toBuffer());
  const size = `${canvasPx}x${canvasPx}`;
  await writeCatalogEntry('AppIcon.appiconset', {
    images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size }],
  });
}

async function writeIosLaunchLogo(): Promise<void> {
  const images: object[] = [];
  for (const { name, colors, appearances } of IOS_THEMES) {
    for (const scale of IOS_SCALES) {
      const filename = `${name}@${scale}x.png`;
      const logo = renderLogo(colors, LAUNCH_LOGO_DP * scale, LAUNCH_LOGO_DP * scale);
      await writeOutput(`${IOS_CATALOG}/LaunchLogo.imageset/${filename}`, await logo.toBuffer());
      images.push({ appearances, filename, idiom: 'universal', scale: `${scale}x` });
    }
  }
  await writeCatalogEntry('LaunchLogo.imageset', { images });
}

function writeIosBackground(): Promise<void> {
  const colors = IOS_THEMES.map(({ colors: { background }, appearances }) => {
    const [red, green, blue] = [1, 3, 5].map((start) => `0x${background.slice(start, start + 2)}`);
    const components = { alpha: '1.000', blue, green, red };
    return { appearances, color: { 'color-space': 'srgb', components }, idiom: 'universal' };
  });
  return writeCatalogEntry('Background.colorset', { colors });
}

void Promise.all([
  writeAndroidResources(),
  writeIosIcon(),
  writeIosLaunchLogo(),
  writeIosBackground(),
]);
