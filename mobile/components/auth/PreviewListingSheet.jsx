import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmContext';
import { useAge } from '../../hooks/useAge';
import { useStyles } from '../../hooks/useStyles';
import { getListingPhoto } from '../../utils/listingPhoto';
import { KindBadge } from '../cards';
import { BottomSheet } from '../modals';
import { Badge, Button, Photo, Row, Text } from '../ui';

/** A visitor's read-only view of a listing. */
export default function PreviewListingSheet({ listing, onJoin, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const confirmAction = useConfirm();
  const age = useAge(listing.lastActivityAt);

  async function handleRequest() {
    const isConfirmed = await confirmAction({
      illustration: 'wave',
      title: t('auth.joinPrompt.title'),
      message: t('auth.joinPrompt.message'),
      confirmLabel: t('auth.join'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      onClose();
      onJoin();
    }
  }

  return (
    <BottomSheet
      isOpen
      title={listing.title}
      footer={<Button label={t('auth.welcome.request')} onPress={handleRequest} />}
      onClose={onClose}
    >
      <Photo {...getListingPhoto(listing)} isFullSize style={styles.photo} />
      <Row wraps>
        <KindBadge kind={listing.kind} />
        <Badge tone="neutral" label={t(`common.categories.${listing.category}`)} />
        <Text variant="caption" color="textMuted">
          {age}
        </Text>
      </Row>
      <Text color="textMuted">{t('auth.welcome.detailsAfterJoining')}</Text>
    </BottomSheet>
  );
}

const createStyles = ({ radii }) => ({ photo: { aspectRatio: 1.3, borderRadius: radii.card } });
