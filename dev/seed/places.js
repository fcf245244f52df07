import { HOUR_MS } from '@stoopside/domain/durations';
import { fromGridPoint } from '../fakes/streetGrid.js';
import { createPlace } from '../testing/factories/places.js';
import { requireSuccess } from '../testing/factories/responses.js';
import PLACES from './places.json' with { type: 'json' };
import { setClockToPast } from './time.js';

export async function seedPlaces(server, { members }) {
  const places = {};
  for (const [key, { gridPoint, report, ...fields }] of Object.entries(PLACES)) {
    places[key] = await createPlace(server, { ...fields, ...fromGridPoint(gridPoint) });
    if (report) {
      setClockToPast(server, report.ageHours * HOUR_MS);
      await requireSuccess(
        members.amara.api.post(`/places/${places[key].id}/status`, { status: report.status }),
      );
    }
  }
  return places;
}
