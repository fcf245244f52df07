import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addEventAttendee } from '@stoopside/dev/testing/factories/events';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it, onTestFinished } from 'vitest';
import { importEventsCommand } from './importEvents.js';

const HEADER = 'time_zone,place_text,lat,lng,ends_at,host,title,starts_at,uid,status';
const COMMON_CELLS = 'America/New_York,Library annex,40.6806,-73.9713,21:00,The library';
const server = setUpTestServer();

/** Each of `rows` holds the cells from `title` on. */
async function importRows(rows, values = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'stoopside-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, 'events.csv');
  await writeFile(filePath, [HEADER, ...rows.map((row) => `${COMMON_CELLS},${row}`)].join('\n'));
  return importEventsCommand.run(server.context, { values, positionals: [filePath] });
}

async function listEvents() {
  const member = await createActiveProfile(server);
  return (await member.api.get('/events')).body.items;
}

describe('import-events', () => {
  it('lists an imported event for a nearby member', async () => {
    await importRows(['Repair café,2027-03-14 10:00']);

    expect(await listEvents()).toMatchObject([
      { title: 'Repair café', startsAt: '2027-03-14T14:00:00.000Z', hostName: 'The library' },
    ]);
  });

  it('changes nothing on a second run', async () => {
    const rows = ['Repair café,2027-03-14 10:00', 'Seed swap,2027-03-15 10:00,,canceled'];
    await importRows(rows);
    server.clock.advance(1000);

    expect(await importRows(rows)).toBe('Events: 0 created, 0 updated, 2 unchanged.');
  });

  it('updates the event that has the same uid', async () => {
    await importRows(['Repair café,2027-03-14 10:00,a']);

    const report = await importRows([
      'Repair day,2027-03-21 10:00,a',
      'Seed swap,2027-03-15 10:00,b',
    ]);

    expect(report).toBe('Events: 1 created, 1 updated, 0 unchanged.');
  });

  it('imports nothing when one row is invalid', async () => {
    const pendingImport = importRows(['Repair café,2027-03-14 10:00', 'Seed swap,soon']);

    await expect(pendingImport).rejects.toThrow('Row 3, column starts_at');
    expect(await listEvents()).toEqual([]);
  });

  it('reads an ambiguous date by --date-order', async () => {
    await importRows(['Repair café,03/04/2027 10:00'], { 'date-order': 'dmy' });

    expect(await listEvents()).toMatchObject([{ startsAtLocal: '2027-04-03T10:00' }]);
  });

  it('refuses an unknown --date-order', async () => {
    await expect(importRows([], { 'date-order': 'us' })).rejects.toThrow('received "us"');
  });

  it.each([
    ['event_changed', 'Repair café,2027-03-21 10:00,a'],
    ['event_cancelled', 'Repair café,2027-03-14 10:00,a,Cancelled'],
  ])('sends attendees %s', async (type, changedRow) => {
    await importRows(['Repair café,2027-03-14 10:00,a']);
    const attendee = await createActiveProfile(server);
    await addEventAttendee((await listEvents())[0], attendee);

    await importRows([changedRow]);
    await server.runQueuedJobs();

    expect(await listStoredNotifications(server, attendee)).toMatchObject([{ type }]);
  });
});
