import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';
import { useMe } from '../useMe';

/** Each formatter takes a profile, and returns null if the text does not apply to it. */
export function useProfileFormatters() {
  const { t } = useTranslation();
  const { formatDistance, formatName } = useFormatters();
  const me = useMe();

  function formatProfileDistance({ id, distanceM }) {
    if (id === me.id || distanceM === null) {
      return null;
    }
    return t('profiles.approximateDistance', { distance: formatDistance(distanceM) });
  }

  function formatVoucher({ voucher }) {
    if (!voucher) {
      return null;
    }
    return voucher.id === me.id
      ? t('profiles.vouchedByYou')
      : t('profiles.vouchedBy', { name: formatName(voucher) });
  }

  return { formatProfileDistance, formatVoucher };
}
