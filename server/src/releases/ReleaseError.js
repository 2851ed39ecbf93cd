/** A refusal of the operator's input. Any other error in an import is a defect or an outage. */
export class ReleaseError extends Error {
  /**
   * @param {string} reason The cause and, where there is one, the fix.
   * @param {{ path?: string, line?: number }} [location]
   */
  constructor(reason, { path, line } = {}) {
    const prefix = [path, line && `line ${line}`].filter(Boolean).join(', ');
    super(prefix ? `${prefix}: ${reason}` : reason);
    this.name = 'ReleaseError';
    this.path = path;
    this.line = line;
  }
}

/** Quotes a value from a file for an error message, without control characters and at most 60 long. */
export function quoteValue(value) {
  return JSON.stringify(value.length > 60 ? `${value.slice(0, 57)}...` : value);
}

export function describeUnknownMember(memberId) {
  return `member ${memberId} is not in Parliament's data. Run download-release to update parliament/members.`;
}
