import sql from 'sql-template-tag';
import { isProfileVisibleTo, selectProfileColumns } from '../profiles/fragments.js';

const VOUCH_COLUMNS = sql`
  id, voucher_id AS "voucherId", new_member_id AS "newMemberId", created_at AS "createdAt"`;

export function selectProfileByVouchToken(db, viewer, token) {
  return db.queryRow(sql`
    SELECT ${selectProfileColumns(viewer)}, profile.status, profile.introduction,
      profile.created_at AS "createdAt",
      profile.vouched_by IS NOT DISTINCT FROM ${viewer.id} AS "isVouchedByViewer"
    FROM profiles profile
    WHERE profile.vouch_token = ${token} AND ${isProfileVisibleTo('profile', viewer.id)}`);
}

/** The voucher's vouch for the owner of `token`. Account deletion erases the token, so then `id` decides. */
export function selectMatchingVouch(db, voucherId, { id, token }) {
  return db.queryRow(sql`
    SELECT ${VOUCH_COLUMNS} FROM vouches vouch
    WHERE voucher_id = ${voucherId} AND (
      SELECT coalesce(vouch_token = ${token}, vouch.id = ${id}) FROM profiles WHERE id = new_member_id)`);
}

export function countVouchesSince(db, voucherId, windowStart) {
  return db.queryRow(sql`
    SELECT count(*)::integer AS "vouchCount", min(created_at) AS "oldestCreatedAt"
    FROM vouches WHERE voucher_id = ${voucherId} AND created_at > ${windowStart}`);
}

/** Resolves to 0 if the profile is already active. */
export function activateProfile(db, { voucherId, newMemberId }) {
  return db.execute(sql`
    UPDATE profiles
    SET status = 'active', vouched_by = ${voucherId}, introduction = NULL, introduced_at = NULL
    WHERE id = ${newMemberId} AND status = 'pending'`);
}

/** Resolves to undefined if `id` belongs to another vouch. */
export function insertVouch(db, { id, voucherId, newMemberId }, now) {
  return db.queryRow(sql`
    INSERT INTO vouches (id, voucher_id, new_member_id, created_at)
    VALUES (${id}, ${voucherId}, ${newMemberId}, ${now})
    ON CONFLICT (id) DO NOTHING
    RETURNING ${VOUCH_COLUMNS}`);
}
