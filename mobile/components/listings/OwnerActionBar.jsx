import { useTranslation } from 'react-i18next';
import { useOwnerActions } from '../../hooks/listings/useOwnerActions';
import { Button, Row } from '../ui';
import SecondaryBarButton from './SecondaryBarButton';

export default function OwnerActionBar({ listing }) {
  const { t } = useTranslation();
  const actions = useOwnerActions(listing.id);
  const editProps = {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: actions.openEditor,
  };

  if (listing.status === 'in_progress') {
    return <Button variant="secondary" {...editProps} />;
  }
  if (listing.status === 'closed') {
    return (
      <Row>
        <SecondaryBarButton {...editProps} />
        <Button
          label={t('listings.relist.label')}
          fills
          isLoading={actions.isRelisting}
          onPress={actions.relistListing}
        />
      </Row>
    );
  }
  return (
    <Row>
      <SecondaryBarButton
        icon="archive-outline"
        label={t('common.close')}
        isDisabled={actions.isClosing}
        onPress={actions.closeListing}
      />
      <SecondaryBarButton {...editProps} />
      <Button
        label={t('listings.bump.label')}
        fills
        isDisabled={actions.isBumping}
        onPress={actions.bumpListing}
      />
    </Row>
  );
}
