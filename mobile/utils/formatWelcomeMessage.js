/** `voucher` is null for a member whom the operator made a moderator. */
export function formatWelcomeMessage(t, voucher) {
  return voucher
    ? t('vouches.unlocked.messageWithVoucher', { name: voucher.displayName })
    : t('vouches.unlocked.message');
}
