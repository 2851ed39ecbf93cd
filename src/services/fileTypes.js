const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  jpg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};

/** Returns the MIME type and Apple's Uniform Type Identifier for the extension of `fileName`. */
export function getFileType(fileName) {
  return FILE_TYPES[fileName.split('.').pop()];
}
