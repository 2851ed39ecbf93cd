/** A failure whose message is complete enough to show to the operator without a stack trace. */
export class DownloadError extends Error {
  name = 'DownloadError';
}
