// One test for each cell of the table "Who sees what" in docs/privacy.md.
import { readFileSync } from 'node:fs';
import {
  createOrganization,
  createOrgMember,
} from '@stoopside/dev/testing/factories/organizations';
import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { createBlock, createModeratorProfile } from '@stoopside/dev/testing/factories/safety';
import { PRIVACY_FIXTURES } from '@stoopside/dev/testing/privacyFixtures';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const VIEWER_FACTORIES = {
  Visitor: () => ({ api: server.visitorApi }),
  Pending: () => createPendingProfile(server),
  Member: () => createActiveProfile(server),
  async Blocked({ owner }) {
    const blocked = await createActiveProfile(server);
    await createBlock(owner, blocked);
    return blocked;
  },
  'Org member': ({ organization }) => createOrgMember(server, organization),
  Steward: ({ organization }) => organization.steward,
  Partner: ({ partner }) => partner,
  Moderator: () => createModeratorProfile(server),
  Self: ({ owner }) => owner,
};

/** Returns `[dataName, viewerName, 'yes' | 'no']` for each cell. */
function readTableCells() {
  const markdown = readFileSync(new URL('../../../docs/privacy.md', import.meta.url), 'utf8');
  const firstTable = markdown.split('\n\n').find((paragraph) => paragraph.startsWith('|'));
  const [header, , ...rows] = firstTable
    .split('\n')
    .map((line) => line.split(/\s*\|\s*/).slice(1, -1));
  const viewerNames = header.slice(1);
  return rows.flatMap(([dataName, ...answers]) =>
    answers.map((answer, index) => [dataName, viewerNames[index], answer]),
  );
}

async function createParties() {
  const owner = await createActiveProfile(server);
  const partner = await createActiveProfile(server);
  return { owner, partner, organization: await createOrganization(server, { members: [owner] }) };
}

describe('who sees what', () => {
  it.each(readTableCells())('%s, as %s: %s', async (dataName, viewerName, expectedAnswer) => {
    const parties = await createParties();
    const { paths, texts } = await PRIVACY_FIXTURES[dataName](server, parties);
    const viewer = await VIEWER_FACTORIES[viewerName](parties);

    const responses = await Promise.all(paths.map((path) => viewer.api.get(path)));

    const isVisible = responses.some(({ bytes }) => texts.some((text) => bytes.includes(text)));
    expect(isVisible ? 'yes' : 'no').toBe(expectedAnswer);
  });
});
