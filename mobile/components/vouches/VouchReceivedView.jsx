import { useNavigation } from '@react-navigation/native';
import { MAX_VOUCHES_PER_WINDOW, VOUCH_WINDOW_DAYS } from '@stoopside/domain/schemas/vouches';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { useStyles } from '../../hooks/useStyles';
import { formatWelcomeMessage } from '../../utils/formatWelcomeMessage';
import { HeroScreen } from '../common';
import ProfileCard from '../profiles/ProfileCard';
import { Button, CardList, Celebration, Column, InfoRow, Text } from '../ui';

export default function VouchReceivedView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { voucher } = useMe();

  return (
    <HeroScreen
      leading={null}
      hero={
        <Column gap="sm" aria-live="polite">
          <View style={styles.celebration}>
            <Celebration size={140} />
          </View>
          <Text variant="title" color="onHeader" isCentered>
            {t('vouches.unlocked.title')}
          </Text>
          <Text color="onHeader" isCentered>
            {formatWelcomeMessage(t, voucher)}
          </Text>
        </Column>
      }
      footer={
        <Button
          label={t('vouches.unlocked.start')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      }
    >
      {voucher && <ProfileCard profileId={voucher.id} summary={voucher} />}
      <CardList>
        <InfoRow
          isCompact
          icon="gift-outline"
          title={t('vouches.unlocked.postTitle')}
          text={t('vouches.unlocked.postDetail')}
        />
        <InfoRow
          isCompact
          icon="chat-outline"
          title={t('vouches.unlocked.chatTitle')}
          text={t('vouches.unlocked.chatDetail')}
        />
        <InfoRow
          isCompact
          icon="handshake-outline"
          title={t('vouches.unlocked.vouchTitle')}
          text={t('vouches.unlocked.vouchDetail', {
            max: MAX_VOUCHES_PER_WINDOW,
            windowDays: VOUCH_WINDOW_DAYS,
          })}
        />
      </CardList>
    </HeroScreen>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  celebration: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
