import { useTranslation } from 'react-i18next';
import {
  useListMyOrganizationsQuery,
  useSetListingHiddenMutation,
} from '../../services/api/organizations';
import { useConfirmedMutation } from '../useConfirmedMutation';
import { useMutationRunner } from '../useMutationRunner';

/** Returns ActionSheet actions: Hide or Unhide for a steward of the listing's organization, else none. */
export function useStewardActions(listing) {
  const { t } = useTranslation();
  const confirmMutation = useConfirmedMutation();
  const runMutation = useMutationRunner();
  const [setListingHidden] = useSetListingHiddenMutation();
  const { data } = useListMyOrganizationsQuery(undefined, { skip: !listing.orgId });
  const isSteward = data?.items.some(({ id, role }) => id === listing.orgId && role === 'steward');

  if (!isSteward) {
    return [];
  }

  function hideListing() {
    return confirmMutation({
      title: t('organizations.hide.title', { title: listing.title }),
      message: t('organizations.hide.message'),
      confirmLabel: t('organizations.hide.confirm'),
      isDestructive: true,
      startMutation: () => setListingHidden({ listingId: listing.id, isHidden: true }),
      successMessage: t('organizations.hide.done'),
    });
  }

  function unhideListing() {
    const unhiding = setListingHidden({ listingId: listing.id, isHidden: false });
    return runMutation(unhiding, t('organizations.unhide.done'));
  }

  return listing.status === 'hidden'
    ? [{ icon: 'eye-outline', label: t('organizations.unhide.action'), onPress: unhideListing }]
    : [{ icon: 'eye-off-outline', label: t('organizations.hide.action'), onPress: hideListing }];
}
