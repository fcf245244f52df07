import {
  applyRequestAction,
  createAcceptedRequest,
  createConfirmedPickup,
  proposePickup,
} from '@stoopside/dev/testing/factories/requests';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { addDuration, HOUR_MS } from '@stoopside/domain/durations';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

const PICKUP_TIME = '2027-01-09T15:00:00.000Z';
const REMINDER_TIME = '2027-01-09T13:00:00.000Z';
const server = setUpTestServer();

function runJobAt(time) {
  server.clock.freezeAt(time);
  return server.runScheduledJob('send-pickup-reminders');
}

async function listRemindedProfileIds() {
  const rows = await server.db.queryRows(
    sql`SELECT profile_id AS id FROM notifications WHERE type = 'pickup_reminder' ORDER BY 1`,
  );
  return rows.map(({ id }) => id);
}

async function createExchangeWithPickup() {
  const exchange = await createAcceptedRequest(server);
  await createConfirmedPickup(exchange, { time: PICKUP_TIME });
  return exchange;
}

describe('the pickup reminder', () => {
  it('is not sent more than 2 hours before the pickup', async () => {
    await createExchangeWithPickup();

    await runJobAt(addDuration(REMINDER_TIME, -1));

    expect(await listRemindedProfileIds()).toEqual([]);
  });

  it('reaches each party once from two concurrent jobs 2 hours before', async () => {
    const { owner, requester } = await createExchangeWithPickup();

    await Promise.all([runJobAt(REMINDER_TIME), runJobAt(REMINDER_TIME)]);

    expect(await listRemindedProfileIds()).toEqual([owner.id, requester.id].sort());
  });

  it('is not sent once the pickup time has passed', async () => {
    await createExchangeWithPickup();

    await runJobAt(PICKUP_TIME);

    expect(await listRemindedProfileIds()).toEqual([]);
  });

  it('is not sent for a time that was picked less than 2 hours ahead', async () => {
    server.clock.freezeAt(addDuration(PICKUP_TIME, -HOUR_MS));
    await createExchangeWithPickup();

    await runJobAt(server.clock.now());

    expect(await listRemindedProfileIds()).toEqual([]);
  });

  it('is not sent after a new proposal', async () => {
    const exchange = await createExchangeWithPickup();
    await proposePickup(exchange.requester, exchange, { times: ['2027-01-10T15:00:00.000Z'] });

    await runJobAt(REMINDER_TIME);

    expect(await listRemindedProfileIds()).toEqual([]);
  });

  it('is not sent after a call-off', async () => {
    const exchange = await createExchangeWithPickup();
    await applyRequestAction(exchange.owner, exchange, 'cancel');

    await runJobAt(REMINDER_TIME);

    expect(await listRemindedProfileIds()).toEqual([]);
  });
});
