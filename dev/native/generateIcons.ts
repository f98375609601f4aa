import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../browser/chromium.ts';
import { ICON_ARTWORK } from './iconArtwork.ts';
import { ANDROID_RESOURCE_DIRECTORY, IOS_ASSET_CATALOG_DIRECTORY } from './paths.ts';

interface IconFile {
  path: string;
  sizePx: number;
  artwork: keyof typeof ICON_ARTWORK;
}

/** The size of the mark on the app's startup screen, which replaces the launch screen. */
const LAUNCH_MARK_SIZE = 96;

const IOS_ICON_SIZES_PX = [40, 58, 60, 80, 87, 120, 180, 1024];
const IOS_SCALES = [1, 2, 3];

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', sizeDp: 48, artwork: 'rounded' },
  { type: 'mipmap', name: 'ic_launcher_round', sizeDp: 48, artwork: 'circle' },
  { type: 'mipmap', name: 'ic_launcher_foreground', sizeDp: 108, artwork: 'adaptiveForeground' },
  { type: 'mipmap', name: 'ic_launcher_monochrome', sizeDp: 108, artwork: 'adaptiveMonochrome' },
  { type: 'drawable', name: 'ic_notification', sizeDp: 24, artwork: 'notification' },
  { type: 'drawable', name: 'launch_mark', sizeDp: LAUNCH_MARK_SIZE, artwork: 'rounded' },
] as const;

function listAndroidFiles(): IconFile[] {
  const resourceFiles = Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    ANDROID_IMAGES.map(({ type, name, sizeDp, artwork }) => ({
      path: join(ANDROID_RESOURCE_DIRECTORY, `${type}-${density}`, `${name}.png`),
      sizePx: sizeDp * scale,
      artwork,
    })),
  );
  const storeIconPath = join(ANDROID_RESOURCE_DIRECTORY, '../ic_launcher-playstore.png');
  return [...resourceFiles, { path: storeIconPath, sizePx: 512, artwork: 'square' }];
}

function listIosFiles(): IconFile[] {
  const appIcons = IOS_ICON_SIZES_PX.map<IconFile>((sizePx) => ({
    path: join(IOS_ASSET_CATALOG_DIRECTORY, `AppIcon.appiconset/icon-${sizePx}.png`),
    sizePx,
    artwork: 'square',
  }));
  const launchMarks = IOS_SCALES.map<IconFile>((scale) => ({
    path: join(IOS_ASSET_CATALOG_DIRECTORY, `LaunchMark.imageset/mark@${scale}x.png`),
    sizePx: LAUNCH_MARK_SIZE * scale,
    artwork: 'rounded',
  }));
  return [...appIcons, ...launchMarks];
}

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage();
for (const { path, sizePx, artwork } of [...listAndroidFiles(), ...listIosFiles()]) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`<body style="margin: 0">${ICON_ARTWORK[artwork]}</body>`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
