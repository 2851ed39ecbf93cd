// The parties are invented, except for the three labels that carry a meaning in Parliament's data:
// "Independent", and "Speaker" and "Sinn Féin", by which the server recognises a non-voting member.
// `weight` is the party's relative frequency among generated members.

function defineParty(id, name, abbreviation, colour, weight) {
  return { id, name, abbreviation, colour, weight };
}

export const PARTIES = {
  civic: defineParty(901, 'Civic Alliance', 'Civ', '1f6f8b', 42),
  commonweal: defineParty(902, 'Commonweal', 'Cwl', '7b3f8c', 32),
  meridian: defineParty(903, 'Meridian', 'Mer', 'e08a1e', 12),
  northernIsles: defineParty(904, 'Northern Isles Party', 'Isles', 'f5e663', 5),
  greenway: defineParty(905, 'Greenway', 'Gwy', '4c9a52', 4),
  coastAndCountry: defineParty(906, 'Coast and Country Democratic Association', null, 'b5485d', 3),
  independent: defineParty(907, 'Independent', 'Ind', '909090', 2),
  speaker: defineParty(908, 'Speaker', 'Spk', null, 0),
  abstaining: defineParty(909, 'Sinn Féin', 'SF', '02665f', 0),
};
