import { useTranslation } from 'react-i18next';
import { useStewardActions } from '../../hooks/useStewardActions';
import { IconButton } from '../ui';

/** Hide or Unhide for a steward, and nothing for anyone else. Other props go to the IconButton. */
export default function HideListingButton({ listing, ...props }) {
  const { t } = useTranslation();
  const [action] = useStewardActions(listing);

  if (!action) {
    return null;
  }
  return (
    <IconButton
      icon={action.icon}
      label={t('organizations.listings.actionOn', { action: action.label, title: listing.title })}
      onPress={action.onPress}
      {...props}
    />
  );
}
