// The fixed text of the About screen. It is bundled, so it shows without a connection.

export const DISCLAIMER = [
  'Seat Ledger is an independent civic-information app. It is not affiliated with IPSA, the UK Parliament, any MP or any political party.',
  'It is not a campaigning tool, and it makes no judgement of wrongdoing.',
  'Claims may reflect legitimate work and should be read in context. Please check figures against the official sources.',
];

export const METHOD_SECTIONS = [
  {
    title: 'Who is covered',
    text: 'Members of the House of Commons who sat at any time in the financial year, 1 April to 31 March. Party and constituency are those on their last day in that year.',
  },
  {
    title: 'Totals',
    text: 'A total is the sum of five categories in IPSA’s annual figures: staffing, office, accommodation, travel and other. It includes staff pay and is not the MP’s salary. The costs of opening or closing an office count as other. Amounts are not adjusted for inflation.',
  },
  {
    title: 'Ranks',
    text: 'The highest amount is 1st. Equal amounts share a rank, so ranks can run 1, 2, 2, 4; the table marks a shared rank with “=”. Ranks cover every MP with a published amount, and stay the same when you filter. A rank is not a score.',
  },
  {
    title: 'Typical full year',
    text: 'The middle amount, or median, of the MPs who sat for the whole year. For accommodation it leaves out MPs who have no such budget.',
  },
  {
    title: 'Part years',
    text: 'An MP who joined or left during the year is labelled with their dates. Their costs are never scaled up to a full year. The weeks between a dissolution and a general election do not make a part year.',
  },
  {
    title: 'Zero, no budget and not published',
    text: '£0 is a published figure. “No budget” means that the MP had no budget of that kind. “Not published” means that IPSA gives no figure. A refund can make an amount negative.',
  },
  {
    title: 'Claims',
    text: 'A claim’s amount is what was paid, minus anything repaid. IPSA publishes some costs, such as payroll and travel, only as yearly totals, so itemised claims can add up to more or less than the annual total. The annual total is the official figure.',
  },
  {
    title: 'The year in progress',
    text: 'IPSA publishes claims every two months, and annual totals in the autumn after the year ends. Until then a year has no totals, ranks or graphics. IPSA sometimes revises earlier years.',
  },
];

// Each statement describes what the app and server do. Change it together with that code.
export const PRIVACY_SECTIONS = [
  {
    title: 'No account, no tracking',
    text: 'Seat Ledger never asks for your name or contact details. It has no advertising and no analytics.',
  },
  {
    title: 'Postcodes and searches',
    text: 'What you search for is sent to our server to find the answer. It is not written to our database or logs, and is not linked to you.',
  },
  {
    title: 'On your phone',
    text: 'The app keeps your chosen year, recent lookups, drafts, logos, exported files and the pages you have opened, so that they work offline. Deleting the app removes them.',
  },
  {
    title: 'Purchases',
    text: 'Apple or Google takes the payment; we never see your card or store account. The app creates a random install identifier, kept in your phone’s secure storage, where it can outlast the app. Our server keeps it with the store’s transaction reference, the product, the dates and your remaining credits, and checks each purchase with the store.',
  },
  {
    title: 'Exports',
    text: 'To make a graphic, your choices and any logo are sent to our server. The finished file, with the logo in it, is deleted when it expires, normally after 30 days. Until then, anyone with its private link can open it. We keep a record of each export against the install identifier: the MP, year, layout, format, time and a fingerprint of the design.',
  },
  {
    title: 'Photos',
    text: 'The app receives only the picture that you choose as a logo. Its location and camera details are left out of the graphic.',
  },
  {
    title: 'Crash reports',
    text: 'If the app crashes, it sends our server the error, where in the code it happened, the app version and whether the phone runs iOS or Android. Postcodes and identifiers are removed before the report is stored.',
  },
  {
    title: 'Server logs',
    text: 'Our logs record the kind of each request, its time and its result. Your IP address is held briefly in memory to limit repeated requests; our server does not log or store it.',
  },
  {
    title: 'Other websites',
    text: 'Links to official sources open those publishers’ websites, which have their own privacy policies.',
  },
];
