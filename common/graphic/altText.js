import { CONTEXT_NOTE } from '../wording.js';
import { getGraphicContent } from './content.js';

const GRAPHIC_KINDS = {
  summary_card: 'Summary card',
  category_bars: 'Bar chart',
  claim_list: 'List of claims',
};

function formatSentence(text) {
  const sentence = text.replaceAll(' · ', ', ');
  return sentence.endsWith('.') ? sentence : `${sentence}.`;
}

function describeCategory({ label, amount, share }) {
  return `${label}: ${amount}${share ? ` (${share})` : ''}`;
}

function describeClaim({ title, detail, amount, status, claimedAmount }) {
  return `${title}: ${[amount, status, claimedAmount, detail].filter(Boolean).join(', ')}`;
}

/** Takes the input of `layOutGraphic`, and returns the same figures and context as sentences. */
export function getAltText(input) {
  const content = getGraphicContent(input);
  const [sourceLine] = content.footerLines;
  return [
    `${GRAPHIC_KINDS[content.layout]} for ${[content.name, ...content.memberLines].join(', ')}`,
    `${content.title}: ${content.total}`,
    ...content.caveats,
    ...content.notes,
    ...content.categories.map(describeCategory),
    content.selectionNote,
    content.claimsHeading,
    ...content.claims.map(describeClaim),
    sourceLine,
    CONTEXT_NOTE,
  ]
    .filter(Boolean)
    .map(formatSentence)
    .join(' ');
}
