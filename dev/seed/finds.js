import { HOUR_MS, MINUTE_MS } from '@stoopside/domain/durations';
import { fromGridPoint, getCornerLabel } from '../fakes/streetGrid.js';
import { createFind } from '../testing/factories/finds.js';
import { requireSuccess } from '../testing/factories/responses.js';
import FINDS from './finds.json' with { type: 'json' };
import { uploadSamplePhoto } from './samplePhotos.js';
import { setClockToPast } from './time.js';

async function seedFind(server, { poster, ageHours, photos, gridPoint, title }) {
  setClockToPast(server, ageHours * HOUR_MS);
  const coordinates = fromGridPoint(gridPoint);
  const photoUrls = await Promise.all(
    photos.map((photo) => uploadSamplePhoto(poster, ...photo.split(' '))),
  );
  return createFind(server, {
    ...coordinates,
    poster,
    title,
    photoUrls,
    cornerLabel: getCornerLabel(coordinates),
  });
}

export async function seedFinds(server, { members }) {
  const finds = {};
  for (const [key, fields] of Object.entries(FINDS)) {
    finds[key] = await seedFind(server, { ...fields, poster: members[fields.poster] });
  }

  setClockToPast(server, 20 * MINUTE_MS);
  await requireSuccess(members.june.api.post(`/finds/${finds.chair.id}/confirm`));
  await requireSuccess(members.dev.api.post(`/finds/${finds.reportedGone.id}/gone`));
  return finds;
}
