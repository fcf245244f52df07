import { isDeepStrictEqual } from 'node:util';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';

const SELECT_STORED_TEXTS = `
  SELECT body AS text FROM messages
  UNION ALL SELECT title FROM listings
  UNION ALL SELECT title FROM finds`;

/** Resolves to the message bodies that `member` reads through the API, oldest first. */
async function readThread(member) {
  const bodies = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await requireSuccess(
      member.api.get(`/chats/${member.chatId}/messages?cursor=${cursor}`),
    );
    bodies.push(...page.items.map(({ body }) => body));
    cursor = page.nextCursor;
  }
  return bodies.reverse();
}

function isInSendingOrder(thread, acknowledgedTexts) {
  return isDeepStrictEqual(
    thread.filter((body) => acknowledgedTexts.includes(body)),
    acknowledgedTexts.filter((text) => thread.includes(text)),
  );
}

async function countMisorderedThreads(results) {
  const threadByChatId = {};
  let misorderedCount = 0;
  for (const { member, acknowledgedTexts } of results) {
    const thread = await readThread(member);
    threadByChatId[member.chatId] ??= thread;
    if (
      !isDeepStrictEqual(thread, threadByChatId[member.chatId]) ||
      !isInSendingOrder(thread, acknowledgedTexts)
    ) {
      misorderedCount += 1;
    }
  }
  return misorderedCount;
}

/** Every write has its own text, so a text that is stored twice is a duplicate. */
export async function checkWrites(server, results) {
  const { rows } = await server.context.pool.query(SELECT_STORED_TEXTS);
  const storedTexts = new Set(rows.map(({ text }) => text));
  const acknowledgedTexts = results.flatMap((result) => result.acknowledgedTexts);

  return {
    lostWrites: acknowledgedTexts.filter((text) => !storedTexts.has(text)).length,
    duplicateWrites: rows.length - storedTexts.size,
    misorderedThreads: await countMisorderedThreads(results),
  };
}
