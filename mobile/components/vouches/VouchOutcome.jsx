import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useMe } from '../../hooks/useMe';
import { useStyles } from '../../hooks/useStyles';
import { Button, Card, Celebration, StateCard, Text } from '../ui';

/** What a vouch link shows once its owner, `profile`, is an active member. */
export default function VouchOutcome({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { formatName } = useFormatters();
  const me = useMe();
  const name = formatName(profile);
  const closeAction = { label: t('common.done'), onPress: navigation.goBack };
  const profileAction = {
    label: t('vouches.confirm.viewProfile'),
    onPress: () => navigation.replace('NeighborProfile', { profileId: profile.id }),
  };

  if (profile.id === me.id) {
    return (
      <StateCard
        illustration="house"
        title={t('vouches.confirm.ownLink.title')}
        message={t('vouches.confirm.ownLink.activeMessage')}
        action={closeAction}
      />
    );
  }
  if (!profile.isVouchedByViewer) {
    return (
      <StateCard
        illustration="houses"
        title={t('vouches.confirm.alreadyActive.title', { name })}
        message={t('vouches.confirm.alreadyActive.message')}
        action={profileAction}
        secondaryAction={closeAction}
      />
    );
  }
  return (
    <Card aria-live="polite" style={styles.card}>
      <Celebration illustration="handshake" size={168} />
      <Text variant="section" isCentered>
        {t('vouches.confirm.done.title', { name })}
      </Text>
      <Text color="textMuted" isCentered>
        {t('vouches.confirm.done.message')}
      </Text>
      <Button {...profileAction} />
      <Button variant="text" isCompact {...closeAction} />
    </Card>
  );
}

const createStyles = ({ spacing, radii }) => ({
  card: { padding: spacing.xxl, borderRadius: radii.sheet },
});
