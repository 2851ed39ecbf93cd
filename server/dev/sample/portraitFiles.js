import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const PORTRAIT_SIZE_PIXELS = 320;
/** Members share the drawings, because encoding one each would dominate the generator's time. */
const DRAWING_COUNT = 48;

const BACKGROUND_COLOURS = ['#DCEBF7', '#E2F1E4', '#FBEBD5', '#EDE3F4', '#FBE2E4', '#DDF1F0'];
const SKIN_COLOURS = ['#F6D5BD', '#EDBF9C', '#D9A277', '#B57A50', '#8A5637'];
const HAIR_COLOURS = ['#2A2220', '#4B3325', '#5A2A1C', '#B98A4A', '#A5A8AD', '#1F2430'];
const JACKET_COLOURS = ['#26364F', '#3C4650', '#2F5D62', '#6A3D52', '#4A5A8A', '#7A5538'];

/** Each style has a shape behind the head and one over the forehead, in a 100 by 100 box. */
const HAIR_STYLES = [
  { back: '', front: 'M32 42C29 18 71 18 68 42C65 27 35 27 32 42Z' },
  { back: 'M50 14A24 23 0 1 1 49.9 14Z', front: 'M32 41C31 18 69 18 68 41C62 28 38 28 32 41Z' },
  { back: '', front: 'M32 43C28 17 71 15 68 43C66 35 63 32 59 30C52 34 37 30 32 43Z' },
  {
    back: 'M28 44C26 12 74 12 72 44L73 62C64 68 36 68 27 62Z',
    front: 'M31 43C30 17 70 17 69 43C61 40 55 35 52 30C47 37 40 41 31 43Z',
  },
];

/** Draws a faceless head and shoulders. */
function generateSvg(random, hairStyle) {
  const skinColour = random.pick(SKIN_COLOURS);
  const hairColour = random.pick(HAIR_COLOURS);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"
      width="${PORTRAIT_SIZE_PIXELS}" height="${PORTRAIT_SIZE_PIXELS}">
    <rect width="100" height="100" fill="${random.pick(BACKGROUND_COLOURS)}"/>
    <path d="${hairStyle.back}" fill="${hairColour}"/>
    <path d="M12 100C12 78 30 72 50 70C70 72 88 78 88 100Z" fill="${random.pick(JACKET_COLOURS)}"/>
    <path d="M39 71L50 96L61 71Z" fill="#FFFFFF"/>
    <path d="M43 56H57V71L50 80L43 71Z" fill="${skinColour}"/>
    <path d="M43 56H57V65Q50 70 43 65Z" fill="#000000" opacity="0.12"/>
    <ellipse cx="50" cy="44" rx="17" ry="20" fill="${skinColour}"/>
    <path d="${hairStyle.front}" fill="${hairColour}"/>
  </svg>`;
}

export async function writePortraitFiles(outputDirectory, { random, members }) {
  const directory = path.join(outputDirectory, 'parliament/portraits');
  await mkdir(directory, { recursive: true });
  const images = await Promise.all(
    Array.from({ length: DRAWING_COUNT }, (_, index) =>
      sharp(Buffer.from(generateSvg(random, HAIR_STYLES[index % HAIR_STYLES.length])))
        .jpeg({ quality: 88 })
        .toBuffer(),
    ),
  );
  await Promise.all(
    members
      .filter((member) => member.hasPortrait)
      .map(({ id }) => writeFile(path.join(directory, `${id}.jpg`), images[id % DRAWING_COUNT])),
  );
}
