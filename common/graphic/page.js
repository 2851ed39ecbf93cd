// All coordinates are in page units. The PNG has two pixels per unit.

export const PAGE_WIDTH = 1080;
export const PAGE_HEIGHT = 1350;
export const PAGE_MARGIN = 80;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;

/** The values are both the names of the font files and the families that the app registers. */
export const FONTS = {
  display: 'Poppins_700Bold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

/** Where the x coordinate of a line of text lies, as a fraction of the line's width. */
export const ANCHOR_POSITIONS = { start: 0, middle: 0.5, end: 1 };
