import sql from 'sql-template-tag';
import { selectExchangeTotals } from '../timeline/fragments.js';
import { isProfileVisibleTo, selectProfileColumns, selectProfileSummary } from './fragments.js';

function selectVoucher(viewerId) {
  return sql`
    SELECT ${selectProfileSummary('voucher')} FROM profiles voucher
    WHERE voucher.id = profile.vouched_by AND ${isProfileVisibleTo('voucher', viewerId)}`;
}

/** Resolves to undefined if the email already has a profile. */
export function insertProfile(db, { email, vouchToken, locale, now }) {
  return db.queryRow(sql`
    INSERT INTO profiles (email, vouch_token, locale, created_at)
    VALUES (${email}, ${vouchToken}, ${locale}, ${now})
    ON CONFLICT (email) DO NOTHING
    RETURNING id`);
}

export function selectProfileByEmail(db, email) {
  return db.queryRow(sql`SELECT id FROM profiles WHERE email = ${email}`);
}

export function selectProfileByUsername(db, username) {
  return db.queryRow(sql`SELECT id FROM profiles WHERE username = ${username}`);
}

export function selectOwnProfile(db, profileId) {
  return db.queryRow(sql`
    SELECT id, email, username, coalesce(display_name, username) AS "displayName",
      avatar_url AS "avatarUrl", status, is_moderator AS "isModerator",
      suspended_at IS NOT NULL AS "isSuspended",
      home_lat AS "homeLat", home_lng AS "homeLng", home_label AS "homeLabel", interests,
      rules_accepted_at IS NOT NULL AS "acceptsRules",
      vouched_by AS "vouchedBy", CASE WHEN status = 'pending' THEN vouch_token END AS "vouchToken",
      stoop_alerts AS "stoopAlerts", alert_radius_m AS "alertRadiusM",
      browse_radius_m AS "browseRadiusM", is_discoverable AS "isDiscoverable",
      email_fallback AS "emailFallback", muted_categories AS "mutedCategories", locale,
      introduction, created_at AS "createdAt", (${selectVoucher(profileId)}) AS voucher
    FROM profiles profile
    WHERE id = ${profileId}`);
}

export function selectProfile(db, viewer, profileId) {
  return db.queryRow(sql`
    SELECT ${selectProfileColumns(viewer)}, profile.status, profile.created_at AS "createdAt",
      profile.would_again_count AS "wouldAgainCount", (${selectVoucher(viewer.id)}) AS voucher,
      totals.*
    FROM profiles profile, (${selectExchangeTotals(profileId)}) totals
    WHERE profile.id = ${profileId} AND ${isProfileVisibleTo('profile', viewer.id)}`);
}

/** Leaves each column whose field in `changes` is undefined as it is. */
export function updateProfile(db, profileId, changes) {
  return db.execute(sql`
    UPDATE profiles SET
      username = coalesce(${changes.username}, username),
      display_name = nullif(coalesce(${changes.displayName}, display_name), ''),
      avatar_url = CASE WHEN ${changes.avatarUrl === undefined}
        THEN avatar_url ELSE ${changes.avatarUrl} END,
      home_lat = coalesce(${changes.homeLat}, home_lat),
      home_lng = coalesce(${changes.homeLng}, home_lng),
      public_lat = coalesce(${changes.publicCoordinates?.lat}, public_lat),
      public_lng = coalesce(${changes.publicCoordinates?.lng}, public_lng),
      home_label = coalesce(${changes.homeLabel}, home_label),
      interests = coalesce(${changes.interests}, interests),
      rules_accepted_at = coalesce(rules_accepted_at, ${changes.rulesAcceptedAt}),
      stoop_alerts = coalesce(${changes.stoopAlerts}, stoop_alerts),
      alert_radius_m = coalesce(${changes.alertRadiusM}, alert_radius_m),
      browse_radius_m = coalesce(${changes.browseRadiusM}, browse_radius_m),
      is_discoverable = coalesce(${changes.isDiscoverable}, is_discoverable),
      email_fallback = coalesce(${changes.emailFallback}, email_fallback),
      muted_categories = coalesce(${changes.mutedCategories}, muted_categories),
      locale = coalesce(${changes.locale}, locale)
    WHERE id = ${profileId}`);
}

export function updateToModerator(db, profileId) {
  return db.execute(sql`
    UPDATE profiles SET status = 'active', is_moderator = true, suspended_at = NULL,
      introduction = NULL, introduced_at = NULL
    WHERE id = ${profileId}`);
}
