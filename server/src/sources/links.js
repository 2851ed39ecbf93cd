const TITLE_PATTERN = /^(?:(?:mr|mrs|ms|miss|dr|sir|dame|lady|rev|prof)\.? )+/;

/** "Mrs Siân O’Neill" → "sian-oneill". */
function createNameSlug(name) {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{Mark}'’]/gu, '')
    .replace(TITLE_PATTERN, '')
    .replace(/[^a-z0-9]+/g, '-');
}

export function getIpsaUrl(memberId, name) {
  const path = `mp-staffing-business-costs/your-mp/${createNameSlug(name)}/${memberId}`;
  return `https://www.theipsa.org.uk/${path}`;
}

/** `page` is "career", "voting" or "registeredinterests". */
export function getParliamentUrl(memberId, page) {
  return `https://members.parliament.uk/member/${memberId}/${page}`;
}

export function getDivisionUrl(divisionId) {
  return `https://votes.parliament.uk/votes/commons/division/${divisionId}`;
}
