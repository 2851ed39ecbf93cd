import { toNormalised } from 'postcode';

/** Matches any text that further typing could turn into a postcode. */
const POSTCODE_PREFIX_PATTERN = /^[A-Z]{1,2}(\d([A-Z\d]?(\d[A-Z]?)?)?)?$/;

/**
 * Classifies typed text, in any case and spacing.
 *
 * @returns {{ status: 'empty' | 'partial' | 'invalid' | 'valid', postcode: string | null }}
 */
export function parsePostcodeInput(text) {
  const compactText = text.replace(/\s/g, '').toUpperCase();
  const postcode = toNormalised(compactText);
  if (postcode) return { status: 'valid', postcode };
  if (compactText === '') return { status: 'empty', postcode };
  return { status: POSTCODE_PREFIX_PATTERN.test(compactText) ? 'partial' : 'invalid', postcode };
}
