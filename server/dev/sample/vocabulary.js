// Word lists for invented people, places and organisations.

function splitWords(text) {
  return text.trim().split(/\s+/);
}

export const GIVEN_NAMES = splitWords(`
  Abigail Adaeze Adrian Aisha Alasdair Alice Amara Amir Andrea Angus Anika Anthony Arjun Bethan
  Bilal Bridget Cara Carys Catriona Charlotte Chloe Ciaran Clare Colm Connor Daniel Darren Deborah
  Dev Dominic Eilidh Eleanor Elliot Emeka Emily Esther Euan Farah Fiona Frances Gareth Gemma George
  Grace Graham Hannah Harpreet Hassan Heather Helen Hugh Ian Ingrid Isaac Isla James Jasmine Joanna
  Jonah Joseph Judith Julian Karim Katherine Keith Kirsten Laura Leila Leon Lewis Louise Lydia Maeve
  Malcolm Margaret Martin Matthew Maya Megan Mei Miriam Naomi Nathan Neil Nicola Nikhil Oliver Olu
  Patrick Paula Philip Rachel Rahul Rhian Rhys Robert Rosalind Ruth Samir Samuel Sarah Shona Simon
  Sophie Stephen Tariq Tessa Theo Thomas Uma Valerie Victor Vivienne William Zainab Zoë
`);

// Surnames are compounds, so that a generated name is unlikely to be a real politician's.
export const SURNAME_PREFIXES = splitWords(`
  Ald Amber Ander Apple Arn Bex Birk Bram Brin Cald Carn Chal Cran Dal Darn Dray Dun Eller Elm Ever
  Fair Farn Fen Gars Glen Gos Hal Harl Hazel Holm Ing Ives Kel Kin Lang Lark Lind Mar Mell Mor Nether
  Nor Oak Orm Pem Pen Quen Rad Red Ros Sand Sel Shel Stan Tarl Thorn Tre Ulver Ver Wen Whin Wyn Yar
`);
export const SURNAME_SUFFIXES = splitWords(`
  acre beck bourne brook by combe cott croft dale den field ford gate grave ham hurst ley low man
  mere more ridge shaw son stead stone thorpe ton way well wick wood worth
`);

export const PLACE_PREFIXES = splitWords(`
  Abber Alder Ansle Bram Brindle Calder Carrow Chelver Clay Corve Darrow Denne Easter Elver Fallow
  Fern Garrow Glaston Hather Hazel Heron Ivel Kelder Kirken Lang Linner Marsh Meller Nether Oaken
  Otter Pender Quarn Raven Rother Sedge Shear Stan Tarn Thistle Ulver Wender Whin Willow Yarrow
`);
export const PLACE_SUFFIXES = splitWords(`
  bridge borough burn bury caster chester cliffe dale fleet ford gate haven holme hythe minster
  mouth pool port sea stow ton wich wold
`);
export const PLACE_QUALIFIERS = splitWords('North South East West Central Valley');

export const ORGANISATION_TYPES = [
  'Arts Trust',
  'Building Society',
  'Chamber of Trade',
  'Community Foundation',
  'Engineering Ltd',
  'Festival',
  'Media Ltd',
  'Research Institute',
  'Rugby Club',
];

export const BILL_SUBJECTS = [
  'Allotments and Community Gardens',
  'Apprenticeships (Small Employers)',
  'Canal Restoration',
  'Digital Records',
  'Ferry Services',
  'Flood Defences (Maintenance)',
  'High Street Renewal',
  'Lighthouses and Harbours',
  'Market Towns',
  'Night Trains',
  'Public Libraries (Opening Hours)',
  'River Quality',
  'Rural Bus Services',
  'School Meals (Local Produce)',
  'Village Halls',
  'Woodland Access',
];

export const BILL_STAGES = [
  'Second Reading',
  'Programme Motion',
  'Committee: Amendment 3',
  'Report Stage: New Clause 7',
  'Report Stage: Amendment 21',
  'Third Reading',
  'Motion to disagree with Lords Amendment 2',
];
