const SENSITIVE_PATTERNS = [
  // Query strings, which hold postcodes and search text.
  /\?[\w-]+=[^\s:)]*/g,
  // Install ids, receipts and file tokens: long unbroken strings with a digit.
  /(?=[\w.-]{0,64}\d)[\w.-]{32,}/g,
  // Postcodes, also when URL-encoded.
  /\b[a-z]{1,2}\d[a-z\d]?(?:\s|\+|%20){0,4}\d[a-z]{2}\b/gi,
];

/** Replaces everything in `text` that has the form of a postcode or a credential. */
export function redactText(text) {
  return SENSITIVE_PATTERNS.reduce(
    (redactedText, pattern) => redactedText.replace(pattern, '[redacted]'),
    text,
  );
}
