import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { useShareLink } from '../../hooks/useShareLink';
import { HeroMessage, HeroScreen, OfflineBanner } from '../common';
import { Button, CardList, InfoRow, MenuRow } from '../ui';
import VouchLinkCard from './VouchLinkCard';

export default function VouchPendingView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
        <InfoRow
          isCompact
          icon="check"
          title={t('vouches.wait.browseTitle')}
          text={t('vouches.wait.browseDetail')}
        />
        <InfoRow
          isCompact
          icon="lock-outline"
          tone="accent"
          title={t('vouches.wait.lockedTitle')}
          text={t('vouches.wait.lockedDetail')}
        />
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
