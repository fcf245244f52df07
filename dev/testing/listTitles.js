import { requireSuccess } from './factories/responses.js';

/** Resolves to the titles on the first page of the list at `path`, as `member` sees it. */
export async function listTitles(member, path) {
  const { items } = await requireSuccess(member.api.get(path));
  return items.map(({ title }) => title);
}
