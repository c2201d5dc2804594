/** Redraws every icon in android/ and ios/. Run it from the project's root. */
import { chromium } from '@playwright/test';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { VoiceActionKey } from '../../src/domain/voiceActions';
import { findChromium } from '../chromium';
import {
  COLOR_MARK,
  INDIGO,
  MONOCHROME_MARK,
  NAVY,
  toSvg,
  toVectorDrawable,
} from './mark';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Fourline/Images.xcassets';
const ICON_FONT =
  'node_modules/@react-native-vector-icons/material-design-icons';

const SHORTCUT_GLYPHS: Record<VoiceActionKey, string> = {
  park: 'parking',
  fuel: 'gas-station',
  sleeper: 'bed',
  drive: 'steering',
  onduty: 'clipboard-text',
  pc: 'car',
  ym: 'warehouse',
};

/** For Android 7, which has no adaptive icons. */
const LAUNCHER_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const DRAWABLES = {
  ic_launcher_foreground: toVectorDrawable(COLOR_MARK),
  ic_launcher_monochrome: toVectorDrawable(MONOCHROME_MARK),
  ic_notification: toVectorDrawable(MONOCHROME_MARK, 24, 54),
};

interface Bitmap {
  path: string;
  pixels: number;
  html: string;
}

function tile(content: string, style: string): string {
  return `<div style="position:fixed;inset:0;display:grid;place-items:center;${style}">${content}</div>`;
}

function disc(content: string, color: string): string {
  return tile(content, `margin:4%;border-radius:50%;background:${color}`);
}

function markBitmaps(): Bitmap[] {
  const mark = toSvg(COLOR_MARK);
  return [
    {
      path: `${IOS}/AppIcon.appiconset/AppIcon.png`,
      pixels: 1024,
      html: tile(mark, `background:${NAVY}`),
    },
    ...[2, 3].map(scale => ({
      path: `${IOS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
      pixels: 160 * scale,
      html: tile(mark, ''),
    })),
    ...Object.entries(LAUNCHER_PIXELS).map(([density, pixels]) => ({
      path: `${ANDROID}/mipmap-${density}/ic_launcher.png`,
      pixels,
      html: disc(mark, NAVY),
    })),
  ];
}

async function shortcutBitmaps(): Promise<Bitmap[]> {
  const font = await readFile(
    `${ICON_FONT}/fonts/MaterialDesignIcons.ttf`,
    'base64',
  );
  const codes: Record<string, number> = JSON.parse(
    await readFile(`${ICON_FONT}/glyphmaps/MaterialDesignIcons.json`, 'utf8'),
  );
  const style = `<style>
    @font-face { font-family: icons; src: url(data:font/ttf;base64,${font}); }
    div { font: 54vw/1 icons; color: white; }
  </style>`;
  return Object.entries(SHORTCUT_GLYPHS).map(([action, glyph]) => ({
    path: `${ANDROID}/drawable-xxxhdpi/ic_shortcut_${action}.png`,
    pixels: 192,
    html: style + disc(`&#${codes[glyph]};`, INDIGO),
  }));
}

async function save(path: string, content: string | Buffer): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

async function generate(): Promise<void> {
  for (const [name, xml] of Object.entries(DRAWABLES)) {
    await save(`${ANDROID}/drawable/${name}.xml`, xml);
  }
  const bitmaps = [...markBitmaps(), ...(await shortcutBitmaps())];
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { path, pixels, html } of bitmaps) {
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.setContent(html);
      await save(path, await page.screenshot({ omitBackground: true }));
    }
  } finally {
    await browser.close();
  }
}

void generate();
