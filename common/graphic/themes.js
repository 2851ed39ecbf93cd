/** Greys and off-whites only: no theme may resemble a party colour. */
export const THEMES = {
  paper: {
    label: 'Paper',
    background: '#FFFFFF',
    surface: '#EEF0F3',
    text: '#14181F',
    secondaryText: '#555E68',
    bar: '#3B4654',
    rule: '#D5D9DF',
  },
  slate: {
    label: 'Slate',
    background: '#1F2630',
    surface: '#333D4A',
    text: '#FFFFFF',
    secondaryText: '#BCC5D0',
    bar: '#D8DFE8',
    rule: '#4A5564',
  },
  sand: {
    label: 'Sand',
    background: '#F6EFE2',
    surface: '#E8DEC9',
    text: '#2B2418',
    secondaryText: '#625640',
    bar: '#5C4F38',
    rule: '#D6C9AE',
  },
  mist: {
    label: 'Mist',
    background: '#E8EEF0',
    surface: '#D5DFE3',
    text: '#14242B',
    secondaryText: '#475A62',
    bar: '#3A535D',
    rule: '#BFCCD2',
  },
};

/** A mid grey that is visible on the background of every theme, for the preview's watermark. */
export const WATERMARK_COLOUR = '#7C8694';
