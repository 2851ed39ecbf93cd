import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { findAccessibilityProblems } from './accessibility.js';
import { expect, test } from './fixtures.js';

const outputDirectory = path.join(import.meta.dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 350;
const COLOUR_SCHEMES = ['light', 'dark'];
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

/** Keeps a held request loading for as long as its screenshots take. */
function disableRequestTimeouts() {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
}

/** Approximates the phone's 200% text setting, which react-native-web does not implement. */
function enlargeText() {
  const MAX_SCALED_FONT_SIZE = 36;
  const sizes = [...document.querySelectorAll('[dir="auto"], input')]
    .map((element) => [element, getComputedStyle(element)])
    .filter(
      ([element, { fontFamily }]) =>
        /Inter|Poppins/.test(fontFamily) && !element.closest('[data-testid="avatar"]'),
    )
    .map(([element, style]) => [element, parseFloat(style.fontSize), parseFloat(style.lineHeight)]);
  for (const [element, fontSize, lineHeight] of sizes) {
    // Text under 13 pt is the tab bar and the sample label, which barely scale.
    const scale = fontSize < 13 ? 1.15 : Math.min(2, MAX_SCALED_FONT_SIZE / fontSize);
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

async function saveScreenshot(page, stateName, variantName) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const image = await page.screenshot({
    path: path.join(outputDirectory, stateName, `${variantName}.png`),
  });
  return `<img width="${page.viewportSize().width}" src="data:image/png;base64,${image.toString('base64')}">`;
}

/** Saves screenshots/<state>.png: the main variants side by side. */
async function saveContactSheet(browser, stateName, imageTags) {
  const page = await browser.newPage({
    viewport: { width: 1600, height: 600 },
    deviceScaleFactor: 1,
  });
  await page.setContent(
    `<body style="display:flex;gap:12px;align-items:start;background:#8a93a0">${imageTags.join('')}`,
  );
  await page.screenshot({ path: path.join(outputDirectory, `${stateName}.png`), fullPage: true });
  await page.close();
}

/**
 * Declares one screen state. `arrange(fixtures)` brings the app to it; the state is then audited
 * for accessibility and saved at every size in both colour schemes, and with 200% text.
 * `fullHeight` adds a viewport tall enough to show a long screen whole.
 */
export function captureState(stateName, arrange, { fullHeight } = {}) {
  test(stateName, async ({ app, page, server, browser }) => {
    await mkdir(outputDirectory, { recursive: true });
    await page.addInitScript(disableRequestTimeouts);
    await arrange({ app, page, server });
    const imageTags = {};
    for (const colorScheme of COLOUR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        const variantName = `${viewport.width}-${colorScheme}`;
        imageTags[variantName] = await saveScreenshot(page, stateName, variantName);
      }
      expect.soft(await findAccessibilityProblems(page), colorScheme).toEqual([]);
    }

    await page.emulateMedia({ colorScheme: 'light' });
    if (fullHeight) {
      await page.setViewportSize({ width: 390, height: fullHeight });
      imageTags.full = await saveScreenshot(page, stateName, 'full');
    }
    await page.setViewportSize(VIEWPORTS[1]);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.evaluate(enlargeText);
    const largeText = await saveScreenshot(page, stateName, 'large-text');

    await saveContactSheet(browser, stateName, [
      imageTags['320-light'],
      imageTags.full ?? imageTags['390-light'],
      imageTags['430-dark'],
      largeText,
    ]);
  });
}
