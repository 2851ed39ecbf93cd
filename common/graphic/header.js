import { getReadableTextColour } from '../colours.js';
import {
  centreBlocks,
  createImageBlock,
  createRectBlock,
  createTextBlock,
  stackBlocks,
} from './blocks.js';
import { CONTENT_WIDTH, FONTS, PAGE_MARGIN } from './page.js';

const AVATAR_DIAMETER = 168;
const AVATAR_GAP = 36;

function layOutAvatar(avatar, diameter, theme) {
  const circle = { x: PAGE_MARGIN, width: diameter, height: diameter, radius: diameter / 2 };
  if (avatar.hasPortrait) return createImageBlock('portrait', circle);

  const fill = avatar.partyColour ?? theme.bar;
  return centreBlocks([
    createRectBlock({ ...circle, fill }),
    createTextBlock(avatar.initials, {
      font: FONTS.display,
      size: diameter * 0.36,
      minSize: diameter * 0.2,
      fill: getReadableTextColour(fill),
      x: PAGE_MARGIN + diameter * 0.1,
      width: diameter * 0.8,
      anchor: 'middle',
    }),
  ]);
}

/** The avatar, with the member's name and descriptive lines beside it. */
export function layOutHeader({ avatar, name, memberLines }, { theme, scale }) {
  const diameter = AVATAR_DIAMETER * scale;
  const indent = avatar ? diameter + AVATAR_GAP * scale : 0;
  const column = { x: PAGE_MARGIN + indent, width: CONTENT_WIDTH - indent };
  return centreBlocks([
    avatar && layOutAvatar(avatar, diameter, theme),
    stackBlocks([
      createTextBlock(name, {
        ...column,
        font: FONTS.display,
        size: 64 * scale,
        minSize: 44 * Math.min(scale, 1),
        lineSpacing: 1.24,
        fill: theme.text,
      }),
      createTextBlock(memberLines, {
        ...column,
        size: 30 * scale,
        minSize: 25 * Math.min(scale, 1),
        fill: theme.secondaryText,
      }),
    ]),
  ]);
}
