import * as z from 'zod';
import { createPage, decodeCursor } from '../../db/pagination.js';
import { requireFound } from '../../errors.js';
import { selectRemovalState } from './actionQueries.js';
import * as queries from './queueQueries.js';

const sequenceCursorSchema = z.tuple([z.int32().positive()]);

export async function listReports({ db }, viewer, query) {
  const rows = await queries.selectReports(db, viewer.id, query);
  return createPage(rows, query.limit, (report) => [
    report.resolvedAt ?? report.createdAt,
    report.id,
  ]);
}

async function listAvailableActions(db, report, authorState) {
  const isAuthorDeleted = authorState?.isDeleted;
  // Suspension is what hides a profile, and account deletion has already emptied a message.
  const hasRemovableContent =
    report.targetType !== 'profile' && !(report.targetType === 'message' && isAuthorDeleted);
  const content = hasRemovableContent && (await selectRemovalState(db, report));

  const actions = [];
  if (content) {
    actions.push(content.isRemoved ? 'restore' : 'remove');
  }
  if (authorState && !isAuthorDeleted) {
    actions.push(authorState.isSuspended ? 'unsuspend' : 'suspend');
  }
  if (!report.resolvedAt) {
    actions.push('dismiss');
  }
  return actions;
}

export async function getReport({ db }, viewer, reportId) {
  const report = requireFound(await queries.selectReport(db, viewer.id, reportId));
  const vouchChain = await queries.selectVouchChain(db, viewer.id, report.author?.id);
  return {
    ...report,
    vouchChain,
    actions: await queries.selectReportActions(db, reportId),
    availableActions: await listAvailableActions(db, report, vouchChain[0]),
  };
}

export async function listModerationActions({ db }, viewer, { cursor, limit }) {
  const [beforeSequenceNumber] = cursor ? decodeCursor(cursor, sequenceCursorSchema) : [];
  const rows = await queries.selectActions(db, viewer.id, { beforeSequenceNumber, limit });
  return createPage(rows, limit, (action) => [action.sequenceNumber]);
}
