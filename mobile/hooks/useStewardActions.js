import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/ConfirmContext';
import {
  useListMyOrganizationsQuery,
  useSetListingHiddenMutation,
} from '../services/api/organizations';
import { useMutationRunner } from './useMutationRunner';

/** Returns ActionSheet actions: Hide or Unhide for a steward of the listing's organization, else none. */
export function useStewardActions(listing) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const runMutation = useMutationRunner();
  const [setListingHidden] = useSetListingHiddenMutation();
  const { data } = useListMyOrganizationsQuery(undefined, { skip: !listing?.orgId });
  const isSteward = data?.items.some(({ id, role }) => id === listing?.orgId && role === 'steward');

  if (!isSteward) {
    return [];
  }

  function submitHidden(isHidden, successMessage) {
    return runMutation(setListingHidden({ listingId: listing.id, isHidden }), successMessage);
  }

  async function hideListing() {
    const isConfirmed = await confirmAction({
      title: t('organizations.hide.title', { title: listing.title }),
      message: t('organizations.hide.message'),
      confirmLabel: t('organizations.hide.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await submitHidden(true, t('organizations.hide.done'));
    }
  }

  const unhideListing = () => submitHidden(false, t('organizations.unhide.done'));

  return listing.status === 'hidden'
    ? [{ icon: 'eye-outline', label: t('organizations.unhide.action'), onPress: unhideListing }]
    : [{ icon: 'eye-off-outline', label: t('organizations.hide.action'), onPress: hideListing }];
}
