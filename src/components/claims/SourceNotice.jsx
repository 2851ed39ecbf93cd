import { formatMonth } from '../../../common/dates';
import { CONTEXT_NOTE, IPSA_NAME } from '../../../common/wording';
import { Notice } from '../Notice';

/** Names the publisher, and the month of `releaseDate` if it is known. */
export function SourceNotice({ releaseDate, style }) {
  const source = releaseDate ? `${IPSA_NAME}, ${formatMonth(releaseDate)}` : IPSA_NAME;
  return (
    <Notice
      message={`Source: ${source}. ${CONTEXT_NOTE}: claims may reflect legitimate work.`}
      style={style}
    />
  );
}
