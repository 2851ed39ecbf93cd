const SIGNATURES = {
  png: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  jpeg: [0xff, 0xd8, 0xff],
};

/** Returns "png" or "jpeg" from the first bytes of a file, or null for any other content. */
export function detectLogoFormat(bytes) {
  const hasSignature = (format) => SIGNATURES[format].every((byte, index) => bytes[index] === byte);
  return Object.keys(SIGNATURES).find(hasSignature) ?? null;
}
