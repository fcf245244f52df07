import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import {
  useBumpListingMutation,
  useCloseListingMutation,
  useRelistListingMutation,
} from '../../services/api/listings';
import { TIME_FORMAT } from '../../utils/dateFormats';
import { useConfirmedMutation } from '../useConfirmedMutation';
import { useFormatters } from '../useFormatters';
import { useMutationRunner } from '../useMutationRunner';

/** The owner's actions on a listing. `bumpListing` and `closeListing` resolve to whether they succeeded. */
export function useOwnerActions(listingId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmMutation = useConfirmedMutation();
  const showToast = useToast();
  const runMutation = useMutationRunner();
  const { formatDate } = useFormatters();
  const [sendBump, { isLoading: isBumping }] = useBumpListingMutation();
  const [sendClose, { isLoading: isClosing }] = useCloseListingMutation();
  const [sendRelist, { isLoading: isRelisting }] = useRelistListingMutation();

  async function bumpListing() {
    const { error } = await sendBump(listingId);
    if (!error) {
      showToast(t('listings.bump.done'));
    } else if (error.code === 'bump_too_soon') {
      const { nextAllowedAt } = error.details;
      const weekday = formatDate(nextAllowedAt, { weekday: 'long' });
      const time = formatDate(nextAllowedAt, TIME_FORMAT);
      showToast(t('listings.bump.tooSoon', { weekday, time }), 'info');
    } else {
      showToast(error.message, 'error');
    }
    return !error;
  }

  function closeListing() {
    return confirmMutation({
      title: t('listings.close.title'),
      message: t('listings.close.message'),
      confirmLabel: t('listings.close.confirm'),
      isDestructive: true,
      startMutation: () => sendClose(listingId),
      successMessage: t('listings.close.done'),
    });
  }

  return {
    isBumping,
    isClosing,
    isRelisting,
    bumpListing,
    closeListing,
    relistListing: () => runMutation(sendRelist(listingId), t('listings.relist.done')),
    openEditor: () => navigation.navigate('ComposeListing', { listingId }),
  };
}
