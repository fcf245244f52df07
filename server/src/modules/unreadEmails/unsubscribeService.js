import { publishProfileUpdate } from '../profiles/service.js';
import * as queries from './queries.js';

export async function isUnsubscribeTokenValid({ db }, token) {
  return Boolean(await queries.selectTokenOwner(db, token));
}

/** Resolves to whether `token` is valid. */
export async function unsubscribeByToken(context, token) {
  const owner = await queries.selectTokenOwner(context.db, token);
  if (owner) {
    await queries.disableEmailFallback(context.db, owner.id);
    publishProfileUpdate(context, owner.id);
  }
  return Boolean(owner);
}
