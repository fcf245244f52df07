import { useTranslation } from 'react-i18next';
import { useSaveToggle } from '../../hooks/listings/useSaveToggle';
import { IconButton } from '../ui';

/** The bookmark of a listing. Other props go to the IconButton. */
export default function SaveIconButton({ listing, ...props }) {
  const { t } = useTranslation();
  const { isSaved, toggleSave } = useSaveToggle(listing);
  const { title } = listing;

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={isSaved ? t('listings.saved.remove', { title }) : t('listings.saved.add', { title })}
      color={isSaved ? 'primary' : 'textMuted'}
      onPress={toggleSave}
      {...props}
    />
  );
}
