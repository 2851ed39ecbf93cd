import { IPSA_NAME } from '../../../common/wording.js';
import { getCurrentRelease } from '../database/currentRelease.js';

const PARLIAMENT_LICENCE =
  'Contains Parliamentary information licensed under the Open Parliament Licence v3.0.';

function getPostcodeLicenceStatements(copyrightYear) {
  return [
    `Contains OS data © Crown copyright and database right ${copyrightYear}.`,
    `Contains Royal Mail data © Royal Mail copyright and database right ${copyrightYear}.`,
    'Source: Office for National Statistics licensed under the Open Government Licence v.3.0.',
  ];
}

export async function listSources(database) {
  const release = await getCurrentRelease(database);
  const parliamentDownloadDate = release?.parliamentDownloadDate ?? null;
  const parliament = { name: 'UK Parliament', licenceStatements: [PARLIAMENT_LICENCE] };
  const copyrightYear = (release?.importedAt ?? new Date()).getUTCFullYear();

  return {
    items: [
      {
        id: 'costs',
        name: IPSA_NAME,
        description: 'Annual totals, budgets and individual claims',
        url: 'https://www.theipsa.org.uk/mp-staffing-business-costs',
        date: await database.models.FinancialYear.max('releaseDate'),
        licenceStatements: [`Staffing and business costs are published by the ${IPSA_NAME}.`],
      },
      {
        id: 'members',
        ...parliament,
        description: 'Names, parties, constituencies and portraits',
        url: 'https://members.parliament.uk/members/commons',
        date: parliamentDownloadDate,
      },
      {
        id: 'votes',
        ...parliament,
        description: 'Recorded divisions in the House of Commons',
        url: 'https://votes.parliament.uk/votes/commons',
        date: parliamentDownloadDate,
      },
      {
        id: 'interests',
        ...parliament,
        description: 'Register of Members’ Financial Interests',
        url: 'https://members.parliament.uk/members/commons/interests',
        date: release?.registerDate ?? null,
      },
      {
        id: 'postcodes',
        name: 'Office for National Statistics',
        description: 'The constituency of each postcode',
        url: 'https://geoportal.statistics.gov.uk',
        date: null,
        licenceStatements: getPostcodeLicenceStatements(copyrightYear),
      },
    ],
  };
}
