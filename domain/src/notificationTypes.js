/**
 * Maps each notification type to the category under which a member can mute its pushes.
 * A type whose category is null cannot be muted by category.
 */
export const NOTIFICATION_CATEGORY_BY_TYPE = {
  message: 'messages',

  request_created: 'exchanges',
  request_terms_changed: 'exchanges',
  request_accepted: 'exchanges',
  request_declined: 'exchanges',
  request_cancelled: 'exchanges',
  request_called_off: 'exchanges',
  request_completed: 'exchanges',
  thank_you: 'exchanges',
  pickup_proposed: 'exchanges',
  pickup_confirmed: 'exchanges',

  mutual_like: 'matches',
  listing_match: 'matches',
  saved_search_match: 'matches',

  listing_check_in: 'reminders',
  pickup_reminder: 'reminders',
  loan_reminder: 'reminders',

  event_changed: 'community',
  event_cancelled: 'community',
  org_member_added: 'community',
  org_steward_assigned: 'community',
  listing_hidden: 'community',
  find_reported_gone: 'community',

  // Profile.stoopAlerts decides who receives a find_alert.
  find_alert: null,
  vouch_received: null,
  content_removed: null,
  report_created: null,
};

export const NOTIFICATION_CATEGORIES = [
  'messages',
  'exchanges',
  'matches',
  'reminders',
  'community',
];

/** The channel that the app creates and that each Android push names. */
export const ANDROID_CHANNEL_ID = 'default';
