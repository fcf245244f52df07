import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import sql from 'sql-template-tag';
import { describe, expect, it, onTestFinished } from 'vitest';
import { importPlacesCommand } from './importPlaces.js';

const CSV = 'name,type,lat,lng,notes\nCafé Fridge,fridge,41.8812,-87.6235,By the gate';
const server = setUpTestServer();

async function importFile(content) {
  const directory = await mkdtemp(join(tmpdir(), 'stoopside-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, 'places');
  await writeFile(filePath, content);
  return importPlacesCommand.run(server.context, { positionals: [filePath] });
}

function createBookcaseGeoJson(name, coordinates) {
  return JSON.stringify({
    type: 'Feature',
    properties: { '@id': 'node/42', amenity: 'public_bookcase', name },
    geometry: { type: 'Point', coordinates },
  });
}

const listStoredPlaces = () => server.db.queryRows(sql`SELECT name, notes FROM places`);

describe('import-places', () => {
  it('imports a file that starts with a byte order mark', async () => {
    await importFile(`\uFEFF${CSV}`);

    expect(await listStoredPlaces()).toEqual([{ name: 'Café Fridge', notes: 'By the gate' }]);
  });

  it('changes nothing on a second run', async () => {
    await importFile(CSV);

    expect(await importFile(CSV)).toContain('0 created, 0 updated, 1 unchanged');
  });

  it('updates a place whose notes changed', async () => {
    await importFile(CSV);

    expect(await importFile(CSV.replace('gate', 'door'))).toContain('0 created, 1 updated');
  });

  it('stores a row once when it is repeated with other case, punctuation and rounding', async () => {
    const report = await importFile(`${CSV}\nCAFÉ-FRIDGE,fridge,41.88121,-87.6235,`);

    expect(report).toContain('1 created, 0 updated, 0 unchanged, 1 repeated');
  });

  it('recognizes a renamed and moved OpenStreetMap feature by its id', async () => {
    await importFile(createBookcaseGeoJson('Old name', [-87.62, 41.88]));

    await importFile(createBookcaseGeoJson('New name', [-87.63, 41.89]));

    expect(await listStoredPlaces()).toEqual([{ name: 'New name', notes: '' }]);
  });

  it('stores nothing when one row is invalid', async () => {
    await expect(importFile(`${CSV}\nOak,pond,41.8,-87.6,`)).rejects.toThrow(
      'Nothing was imported',
    );

    expect(await listStoredPlaces()).toEqual([]);
  });

  it('refuses a file that is not UTF-8', async () => {
    await expect(importFile(Buffer.from(CSV, 'latin1'))).rejects.toThrow('as UTF-8 text');
  });
});
