import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { useShareLink } from '../../hooks/useShareLink';
import { useStyles } from '../../hooks/useStyles';
import { HeroMessage, HeroScreen, OfflineBanner } from '../common';
import InfoRow from '../profiles/InfoRow';
import { Button, CardList, Column, MenuRow } from '../ui';
import VouchLinkCard from './VouchLinkCard';

export default function VouchPendingView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { getLinkUrl, shareLink } = useShareLink();
  const me = useMe();
  const path = `vouch/${me.vouchToken}`;

  return (
    <HeroScreen
      leading={null}
      hero={
        <HeroMessage
          illustration="handshake"
          title={t('vouches.wait.title')}
          message={t('vouches.wait.message')}
        />
      }
      footer={
        <>
          <Button
            icon="share-variant"
            label={t('vouches.wait.share')}
            onPress={() => shareLink(path, t('vouches.wait.shareMessage'))}
          />
          <Button
            variant="text"
            isCompact
            label={t('vouches.wait.browse')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <OfflineBanner />
      <VouchLinkCard url={getLinkUrl(path)} />
      <CardList>
        <Column gap="md" style={styles.facts}>
          <InfoRow
            icon="check"
            title={t('vouches.wait.browseTitle')}
            detail={t('vouches.wait.browseDetail')}
          />
          <InfoRow
            icon="lock-outline"
            tone="accent"
            title={t('vouches.wait.lockedTitle')}
            detail={t('vouches.wait.lockedDetail')}
          />
        </Column>
        <MenuRow
          icon={me.introduction ? 'check' : 'hand-wave-outline'}
          label={t('vouches.introduction.title')}
          detail={
            me.introduction ? t('vouches.introduction.posted') : t('vouches.introduction.prompt')
          }
          onPress={() => navigation.navigate('ComposeIntroduction')}
        />
      </CardList>
    </HeroScreen>
  );
}

const createStyles = ({ spacing }) => ({
  facts: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
