import { DAY_MS } from '@stoopside/domain/durations';
import {
  createActiveProfile,
  createPendingProfile,
  offsetFromHome,
} from '../testing/factories/profiles.js';
import { setClockToPast } from './time.js';

const MEMBERS = {
  lena: {
    username: 'lena_k',
    displayName: 'Lena K.',
    homeLabel: 'Park Pl & Underhill Ave',
    northM: -480,
    eastM: 520,
    interests: ['gardening', 'books', 'cooking'],
    isModerator: true,
  },
  rosa: {
    username: 'rosa_m',
    displayName: 'Rosa M.',
    homeLabel: 'Dean St & Carlton Ave',
    northM: 0,
    eastM: 0,
    interests: ['gardening', 'cooking', 'repair', 'music'],
  },
  marcus: {
    username: 'marcus_t',
    displayName: 'Marcus T.',
    homeLabel: 'St Marks Ave & Grand Ave',
    northM: -350,
    eastM: 720,
    interests: ['bikes', 'repair', 'languages'],
  },
  dev: {
    username: 'dev_o',
    displayName: 'Dev O.',
    homeLabel: 'Bergen St & 6th Ave',
    northM: 20,
    eastM: -380,
    interests: ['music', 'tech', 'games'],
  },
  amara: {
    username: 'amara_b',
    displayName: 'Amara B.',
    homeLabel: 'Prospect Pl & Vanderbilt Ave',
    northM: -290,
    eastM: 240,
    interests: ['gardening', 'art', 'kids'],
  },
  june: {
    username: 'june_w',
    displayName: 'June W.',
    homeLabel: 'Greene Ave & Adelphi St',
    northM: 620,
    eastM: 60,
    interests: ['sewing', 'books', 'pets'],
  },
  maximiliana: {
    username: 'maximiliana_castilla',
    displayName: 'Maximiliana Castellanos-Featherstonehaug',
    homeLabel: 'Sterling Pl & Washington Ave',
    northM: -700,
    eastM: 690,
    interests: ['cooking', 'fitness'],
  },
  theo: {
    username: 'theo_p',
    displayName: 'Theo P.',
    homeLabel: 'Pacific St & Vanderbilt Ave',
    northM: 30,
    eastM: 300,
    interests: ['bikes', 'cooking'],
    isPending: true,
  },
};

/** The accounts that `npm run dev` prints. */
export const TEST_LOGINS = [
  { email: 'rosa_m@example.org', role: 'member and steward' },
  { email: 'marcus_t@example.org', role: 'member' },
  { email: 'lena_k@example.org', role: 'moderator' },
  { email: 'theo_p@example.org', role: 'waiting for a vouch' },
];

export async function seedMembers(server) {
  setClockToPast(server, 90 * DAY_MS);
  const members = {};
  for (const [key, { northM, eastM, isPending, ...fields }] of Object.entries(MEMBERS)) {
    const createProfile = isPending ? createPendingProfile : createActiveProfile;
    members[key] = await createProfile(server, {
      ...fields,
      home: offsetFromHome({ northM, eastM }),
    });
  }
  return members;
}
