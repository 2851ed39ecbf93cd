import { layOutGraphic } from '../../../common/graphic/layOutGraphic.js';
import { drawPdf } from './drawPdf.js';
import { drawPng } from './drawPng.js';

const DRAW_FUNCTIONS = { png: drawPng, pdf: drawPdf };

/** The task that the renderer's worker threads run. */
export default function renderGraphic({ graphicInput, format }) {
  const { profile, images, altText } = graphicInput;
  return DRAW_FUNCTIONS[format]({
    primitives: layOutGraphic(graphicInput),
    images,
    title: `${profile.name}: staffing and business costs, ${profile.yearId}`,
    altText,
  });
}
