import { useTranslation } from 'react-i18next';
import { useStewardActions } from '../../hooks/organizations/useStewardActions';
import { Button } from '../ui';

/** Hide or Unhide for a steward, and nothing for anyone else. Other props go to the Button. */
export default function HideListingButton({ listing, ...props }) {
  const { t } = useTranslation();
  const [action] = useStewardActions(listing);

  if (!action) {
    return null;
  }
  return (
    <Button
      isCompact
      label={action.label}
      aria-label={t('organizations.listings.actionOn', {
        action: action.label,
        title: listing.title,
      })}
      onPress={action.onPress}
      {...props}
    />
  );
}
