import { HOUR_MS } from '@stoopside/domain/durations';
import { createListing } from '../testing/factories/listings.js';
import LISTINGS from './listings.json' with { type: 'json' };
import { uploadSamplePhoto } from './samplePhotos.js';
import { setClockToPast } from './time.js';

/** Posts a listing `ageHours` ago. Each of `photos` is "<emoji name> <tint name>". */
export async function seedListing(server, { owner, ageHours, photos = [], ...fields }) {
  setClockToPast(server, ageHours * HOUR_MS);
  const photoUrls = await Promise.all(
    photos.map((photo) => uploadSamplePhoto(owner, ...photo.split(' '))),
  );
  return createListing(server, { ...fields, owner, photoUrls });
}

export async function seedListings(server, { members }) {
  const listings = {};
  for (const [key, fields] of Object.entries(LISTINGS)) {
    listings[key] = await seedListing(server, { ...fields, owner: members[fields.owner] });
  }
  return listings;
}
