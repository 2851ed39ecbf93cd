// A seat has one name per boundary set. Tests import these through scenarios.js.

function defineSeat(name2010, name2024 = name2010) {
  return { names: { 2010: name2010, 2024: name2024 }, isLondon: false };
}

export const SEATS = {
  capital: { ...defineSeat('Abbey Fields and Riverside'), isLondon: true },
  innerCity: { ...defineSeat('Lantern Hill'), isLondon: true },
  heldAcrossElection: defineSeat('Wexcombe', 'Wexcombe and the Levels'),
  boundaryBefore: defineSeat('Harbury Vale'),
  boundaryAfter: defineSeat('Stowmere', 'Stowmere and Kettlewick'),
  byElection: defineSeat('Marlhaven'),
  recentByElection: defineSeat('Tollesby and Fenwater'),
  heldTwice: defineSeat('Cawdle Moor'),
  longName: defineSeat('Invercraigie, Strathmorran, Glenbuchty and the Outer Skerries'),
  accentedName: defineSeat('Glyndŵr a Bro Môn'),
  markupName: defineSeat("St Orrin's & Saltby <North>"),
};

/** Each listed postcode with its seat in either boundary set. */
export const POSTCODE_SEATS = {
  capital: ['SW1A 1AA', SEATS.capital, SEATS.capital],
  heldAcrossElection: ['BA5 2PA', SEATS.heldAcrossElection, SEATS.heldAcrossElection],
  boundaryChange: ['OX26 2EW', SEATS.boundaryBefore, SEATS.boundaryAfter],
  byElection: ['YO8 4PU', SEATS.byElection, SEATS.byElection],
  recentByElection: ['PE13 1AB', SEATS.recentByElection, SEATS.recentByElection],
  heldTwice: ['HD9 1AA', SEATS.heldTwice, SEATS.heldTwice],
  longName: ['IV2 3AA', SEATS.longName, SEATS.longName],
  accentedName: ['LL77 7AA', SEATS.accentedName, SEATS.accentedName],
};
