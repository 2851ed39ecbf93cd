import { CONTEXT_NOTE } from '../wording.js';
import {
  centreBlocks,
  createImageBlock,
  createRectBlock,
  createSpacer,
  createTextBlock,
  stackBlocks,
} from './blocks.js';
import { CONTENT_WIDTH, FONTS, PAGE_MARGIN, PAGE_WIDTH } from './page.js';

const MAX_LOGO_WIDTH = 180;
const MAX_LOGO_HEIGHT = 116;
const LOGO_GAP = 26;

function getLogoFrame({ width, height }) {
  const scale = Math.min(MAX_LOGO_WIDTH / width, MAX_LOGO_HEIGHT / height, 1);
  return {
    x: PAGE_WIDTH - PAGE_MARGIN - width * scale,
    width: width * scale,
    height: height * scale,
  };
}

/** The context note and sources, with the logo in the corner. It is the same at every scale. */
export function layOutFooter({ footerLines }, { theme, logoSize }) {
  const logoFrame = logoSize && getLogoFrame(logoSize);
  const width = CONTENT_WIDTH - (logoFrame ? logoFrame.width + LOGO_GAP : 0);
  return stackBlocks([
    createRectBlock({ height: 2, fill: theme.secondaryText }),
    createSpacer(22),
    centreBlocks([
      stackBlocks([
        createTextBlock(CONTEXT_NOTE, { font: FONTS.semibold, size: 25, fill: theme.text, width }),
        createTextBlock(footerLines, {
          size: 21,
          minSize: 18,
          lineSpacing: 1.45,
          fill: theme.secondaryText,
          width,
        }),
      ]),
      logoFrame && createImageBlock('logo', logoFrame),
    ]),
  ]);
}
