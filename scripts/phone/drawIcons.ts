// Redraws the pictures that iOS needs from the browser's icon: npx tsx scripts/phone/drawIcons.ts
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import palette from '../../src/components/palette.json';

const CATALOGUE = 'ios/BoreLogField/Images.xcassets';
const PICTURES = [
  // iOS rounds the corners itself, and the App Store refuses an icon with transparency.
  { file: 'AppIcon.appiconset/icon.png', size: 1024, ground: palette.light.primary },
  { file: 'LaunchMark.imageset/mark@2x.png', size: 192, ground: 'transparent' },
  { file: 'LaunchMark.imageset/mark@3x.png', size: 288, ground: 'transparent' },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  for (const { file, size, ground } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0;background:${ground}">${readFileSync('web/public/icon.svg', 'utf8')}`);
    await page.screenshot({ path: `${CATALOGUE}/${file}`, omitBackground: ground === 'transparent' });
  }
  await browser.close();
}

drawIcons();
