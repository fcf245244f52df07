/** The icon and the tone of each type of moderation action. */
export const ACTION_STYLES = {
  dismiss: { icon: 'check', tone: 'neutral' },
  remove: { icon: 'eye-off-outline', tone: 'danger' },
  restore: { icon: 'restore', tone: 'primary' },
  suspend: { icon: 'account-lock-outline', tone: 'danger' },
  unsuspend: { icon: 'account-check-outline', tone: 'primary' },
};
