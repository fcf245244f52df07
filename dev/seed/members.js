import { DAY_MS, HOUR_MS } from '@stoopside/domain/durations';
import {
  createActiveProfile,
  createPendingProfile,
  offsetFromHome,
} from '../testing/factories/profiles.js';
import { createIntroducedProfile, createVouch } from '../testing/factories/vouches.js';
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
    voucherKey: 'lena',
    displayName: 'Rosa M.',
    homeLabel: 'Dean St & Carlton Ave',
    northM: 0,
    eastM: 0,
    interests: ['gardening', 'cooking', 'repair', 'music'],
  },
  marcus: {
    username: 'marcus_t',
    voucherKey: 'lena',
    displayName: 'Marcus T.',
    homeLabel: 'St Marks Ave & Grand Ave',
    northM: -350,
    eastM: 720,
    interests: ['bikes', 'repair', 'languages'],
  },
  dev: {
    username: 'dev_o',
    voucherKey: 'marcus',
    displayName: 'Dev O.',
    homeLabel: 'Bergen St & 6th Ave',
    northM: 20,
    eastM: -380,
    interests: ['music', 'tech', 'games'],
  },
  amara: {
    username: 'amara_b',
    voucherKey: 'rosa',
    displayName: 'Amara B.',
    homeLabel: 'Prospect Pl & Vanderbilt Ave',
    northM: -290,
    eastM: 240,
    interests: ['gardening', 'art', 'kids'],
  },
  june: {
    username: 'june_w',
    voucherKey: 'dev',
    displayName: 'June W.',
    homeLabel: 'Greene Ave & Adelphi St',
    northM: 620,
    eastM: 60,
    interests: ['sewing', 'books', 'pets'],
  },
  maximiliana: {
    username: 'maximiliana_castilla',
    voucherKey: 'amara',
    displayName: 'Maximiliana Castellanos-Featherstonehaug',
    homeLabel: 'Sterling Pl & Washington Ave',
    northM: -700,
    eastM: 690,
    interests: ['cooking', 'fitness'],
  },
  theo: {
    username: 'theo_p',
    ageDays: 2,
    displayName: 'Theo P.',
    homeLabel: 'Pacific St & Vanderbilt Ave',
    northM: 30,
    eastM: 300,
    interests: ['bikes', 'cooking'],
  },
};

/** The accounts that `npm run dev` prints. */
export const TEST_LOGINS = [
  { email: 'rosa_m@example.org', role: 'member and steward' },
  { email: 'marcus_t@example.org', role: 'member' },
  { email: 'lena_k@example.org', role: 'moderator' },
  { email: 'theo_p@example.org', role: 'waiting for a vouch' },
];

/** The moderator is active without a vouch. Anyone else who has no `voucher` stays pending. */
async function seedMember(server, { northM, eastM, voucher, ...fields }) {
  const createProfile = fields.isModerator ? createActiveProfile : createPendingProfile;
  const profile = await createProfile(server, {
    ...fields,
    home: offsetFromHome({ northM, eastM }),
  });
  if (!voucher) {
    return profile;
  }
  const { newMember } = await createVouch(server, { voucher, newMember: profile });
  return newMember;
}

export async function seedMembers(server) {
  const members = {};
  for (const [key, { voucherKey, ageDays = 90, ...fields }] of Object.entries(MEMBERS)) {
    setClockToPast(server, ageDays * DAY_MS);
    members[key] = await seedMember(server, { ...fields, voucher: members[voucherKey] });
  }

  setClockToPast(server, 5 * HOUR_MS);
  members.noor = await createIntroducedProfile(server, {
    username: 'noor_h',
    displayName: 'Noor H.',
    homeLabel: 'Bergen St & Underhill Ave',
    home: offsetFromHome({ northM: -180, eastM: 520 }),
    interests: ['cooking', 'pets', 'languages', 'gardening'],
    introduction:
      "Hi! I moved to Bergen St last month with my beagle, Pickle. You'll find us at the greenmarket most Saturdays.",
  });
  return members;
}
