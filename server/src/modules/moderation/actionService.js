// Each action is a conditional UPDATE, so a repeated or concurrent call has one effect and one log entry.
import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { disconnectRoom, getProfileRoom } from '../../realtime/events.js';
import { syncPhotoQuarantine } from '../media/quarantineService.js';
import { createNotifications, deleteNotificationsByPath } from '../notifications/service.js';
import { publishProfileUpdate } from '../profiles/service.js';
import { cancelOpenRequests } from '../requests/closureService.js';
import * as queries from './actionQueries.js';
import { getReport } from './queueService.js';

// Notifications quote these targets' titles. Reads already skip those of a removed listing or message.
const PATH_PREFIX_BY_TARGET_TYPE = {
  find: 'finds',
  event: 'events',
  organization: 'organizations',
};

async function setRemovedAt({ db }, report, removedAt) {
  if (report.targetType === 'profile') {
    throw new ApiError(409, 'profile_not_removable');
  }
  return (await queries.updateRemovedAt(db, report, removedAt)) > 0;
}

async function setSuspendedAt(transaction, { author }, suspendedAt) {
  if (!author) {
    throw new ApiError(409, 'report_has_no_author');
  }
  const isChanged = (await queries.updateSuspendedAt(transaction.db, author.id, suspendedAt)) > 0;
  publishProfileUpdate(transaction, author.id);
  return isChanged;
}

async function removeContent(transaction, report) {
  if (report.targetType === 'listing') {
    await cancelOpenRequests(transaction, { listingId: report.targetId });
  }
  const isChanged = await setRemovedAt(transaction, report, transaction.clock.now());
  const pathPrefix = PATH_PREFIX_BY_TARGET_TYPE[report.targetType];
  if (isChanged && pathPrefix) {
    await deleteNotificationsByPath(transaction, `${pathPrefix}/${report.targetId}`);
  }
  if (isChanged && report.author) {
    await createNotifications(transaction, {
      type: 'content_removed',
      recipientIds: [report.author.id],
      path: 'rules',
      params: { title: report.snapshot.title },
    });
  }
  return isChanged;
}

async function suspendAuthor(transaction, report) {
  const isChanged = await setSuspendedAt(transaction, report, transaction.clock.now());
  await cancelOpenRequests(transaction, { profileId: report.author.id });
  disconnectRoom(transaction, getProfileRoom(report.author.id));
  return isChanged;
}

/** Each effect resolves to whether it changed the target or its author. */
const EFFECT_BY_ACTION_TYPE = {
  dismiss: () => false,
  remove: removeContent,
  restore: (transaction, report) => setRemovedAt(transaction, report, null),
  suspend: suspendAuthor,
  unsuspend: (transaction, report) => setSuspendedAt(transaction, report, null),
};

/** Applies the action, resolves every open report on the same target, and writes the audit log. */
async function recordAction(transaction, viewer, { reportId, type, note }) {
  const { db, clock } = transaction;
  const report = await getReport(transaction, viewer, reportId);
  const isChanged = await EFFECT_BY_ACTION_TYPE[type](transaction, report);
  const resolvedReports = await queries.resolveOpenReports(db, report, clock.now());

  const loggedReports = isChanged ? [report, ...resolvedReports] : resolvedReports;
  const loggedReportIds = loggedReports.map(({ id }) => id);
  const action = { moderatorId: viewer.id, type, note };
  await queries.insertActions(db, loggedReportIds, action, clock.now());
}

export async function applyModerationAction(context, viewer, action) {
  await runInTransaction(context, (transaction) => recordAction(transaction, viewer, action));
  await syncPhotoQuarantine(context);
  return getReport(context, viewer, action.reportId);
}
