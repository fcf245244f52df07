import { DAY_MS, HOUR_MS } from '@stoopside/domain/durations';
import { createChat, createMessage } from '../testing/factories/chats.js';
import { createPendingProfile, offsetFromHome } from '../testing/factories/profiles.js';
import { requireSuccess } from '../testing/factories/responses.js';
import { applyModerationAction, createBlock, createReport } from '../testing/factories/safety.js';
import { seedListing } from './listings.js';
import { setClockToPast } from './time.js';

async function seedVouchedMember(server, voucher, fields) {
  // Over 30 days ago, so that the vouch does not count against the voucher's limit.
  setClockToPast(server, 33 * DAY_MS);
  const member = await createPendingProfile(server, {
    ...fields,
    home: offsetFromHome({ northM: 900, eastM: -700 }),
  });
  await requireSuccess(voucher.api.post('/vouches', { token: member.vouchToken }));
  return member;
}

async function seedOpenReports(server, { rosa, marcus, june }) {
  const seller = await seedVouchedMember(server, marcus, {
    username: 'vic_d',
    displayName: 'Vic D.',
  });
  const listing = await seedListing(server, {
    owner: seller,
    title: 'Headphones, like new, $40',
    description: 'Cash only. I have six more pairs if your friends want some.',
    ageHours: 60,
    photos: ['headphone purple'],
  });

  setClockToPast(server, 5 * HOUR_MS);
  const chat = await createChat(server, { sender: seller, recipient: rosa });
  const message = await createMessage(chat, {
    body: "Stop ignoring me. I'll keep writing until you answer.",
  });
  const messageReport = await createReport(server, {
    reporter: rosa,
    targetType: 'message',
    target: message,
    reason: 'harassment',
    note: "I've said no twice.",
  });
  await createBlock(rosa, seller);

  setClockToPast(server, 2 * HOUR_MS);
  const listingReport = await createReport(server, {
    reporter: june,
    target: listing,
    reason: 'selling',
    note: 'Posted as a Give, but it has a price.',
  });
  return { listingReport, messageReport };
}

async function seedSuspension(server, { lena, dev, amara }) {
  const suspendedMember = await seedVouchedMember(server, dev, {
    username: 'cal_r',
    displayName: 'Cal R.',
  });
  const listing = await seedListing(server, {
    owner: suspendedMember,
    title: 'Free phone, just pay shipping',
    description: 'Send me your card number and it ships today.',
    ageHours: 80,
    photos: ['mobile-phone blue'],
  });

  setClockToPast(server, 3 * DAY_MS);
  const resolvedReport = await createReport(server, { reporter: amara, target: listing });
  await applyModerationAction(lena, resolvedReport, 'remove');
  await applyModerationAction(
    lena,
    resolvedReport,
    'suspend',
    'Asked three neighbors for card numbers.',
  );
  return { suspendedMember, resolvedReport };
}

export async function seedSafety(server, { members }) {
  return {
    ...(await seedSuspension(server, members)),
    ...(await seedOpenReports(server, members)),
  };
}
