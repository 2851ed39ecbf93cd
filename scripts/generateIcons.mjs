// Draws the icon, adaptive icon and splash image in assets/: a seat whose back is a ledger page.

import path from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from '../e2e/support/chromium.js';

const IMAGE_SIZE = 1024;
const YELLOW = '#FFDE1A';
const INK = '#14181F';
const GREEN = '#2E7D32';

function drawIcon({ background = 'none', frame = INK, cushion = GREEN, scale }) {
  return `<svg viewBox="-512 -512 1024 1024" style="display:block">
    <mask id="rows">
      <rect x="-512" y="-512" width="1024" height="1024" fill="white"/>
      <path d="M-125-215H125M-125-125H45M-125-35H90" stroke="black" stroke-width="44" stroke-linecap="round"/>
    </mask>
    <rect x="-512" y="-512" width="1024" height="1024" fill="${background}"/>
    <g transform="scale(${scale})">
      <rect x="-215" y="-310" width="430" height="370" rx="64" fill="${frame}" mask="url(#rows)"/>
      <path d="M-180 180V280M180 180V280" stroke="${frame}" stroke-width="64" stroke-linecap="round"/>
      <rect x="-280" y="88" width="560" height="112" rx="56" fill="${cushion}"/>
    </g>
  </svg>`;
}

// Android masks an adaptive icon to a circle of 61% of its width, hence the smaller scale.
const IMAGES = {
  'icon.png': { background: YELLOW, scale: 1.05 },
  'adaptive-icon.png': { scale: 0.76 },
  'monochrome-icon.png': { cushion: INK, scale: 0.76 },
  'splash.png': { scale: 1.1 },
  'splash-dark.png': { frame: YELLOW, scale: 1.1 },
};

const browser = await chromium.launch(chromiumLaunchOptions);
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const [fileName, options] of Object.entries(IMAGES)) {
  await page.setContent(`<body style="margin:0">${drawIcon(options)}`);
  await page.screenshot({
    path: path.join(import.meta.dirname, '../assets', fileName),
    // The App Store refuses an icon with an alpha channel.
    omitBackground: !options.background,
  });
}
await browser.close();
