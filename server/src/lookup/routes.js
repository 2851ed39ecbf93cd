import { Router } from 'express';
import { lookUpPostcode } from './lookUpPostcode.js';

export function createLookupRouter(dependencies) {
  return Router().get('/lookup', async (request, response) => {
    const { postcode: postcodeText, year: yearId } = request.query;
    const lookup = await lookUpPostcode(dependencies, { postcodeText, yearId });
    // Private, so that no shared cache stores a URL with a postcode.
    response.set('Cache-Control', 'private, no-cache').json(lookup);
  });
}
