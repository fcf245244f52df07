import { useTranslation } from 'react-i18next';
import { OfflineBanner, QueryState, Screen, ScreenScroll } from '../../components/common';
import { ProfileMenuButton, ProfileSkeleton } from '../../components/profiles';
import { StateCard } from '../../components/ui';
import { VouchButton, VouchOutcome, VouchRequestDetails } from '../../components/vouches';
import { useMe } from '../../hooks/useMe';
import { useGetVouchLinkQuery } from '../../services/api/vouches';

export default function VouchConfirmScreen({ navigation, route }) {
  const { t } = useTranslation();
  const me = useMe();
  const { token } = route.params;
  const isOwnLink = token === me.vouchToken;
  const query = useGetVouchLinkQuery(token, { skip: me.status === 'pending' });
  const vouchLink = query.error?.status === 404 ? undefined : query.currentData;
  const isAwaitingVouch = vouchLink?.profile.status === 'pending';

  return (
    <Screen
      title={t('vouches.confirm.screenTitle')}
      actions={isAwaitingVouch && <ProfileMenuButton profile={vouchLink.profile} />}
      footer={
        isAwaitingVouch && <VouchButton token={token} isDisabled={vouchLink.remainingCount === 0} />
      }
    >
      <ScreenScroll>
        <OfflineBanner />
        {me.status === 'pending' ? (
          <StateCard
            illustration="handshake"
            title={isOwnLink ? t('vouches.confirm.ownLink.title') : t('common.needsVouch.title')}
            message={
              isOwnLink ? t('vouches.confirm.ownLink.message') : t('vouches.confirm.viewerPending')
            }
            action={{
              label: t('common.needsVouch.showLink'),
              onPress: () => navigation.popTo('VouchWait'),
            }}
          />
        ) : (
          <QueryState
            query={query}
            skeleton={<ProfileSkeleton />}
            gone={{
              title: t('vouches.confirm.invalid.title'),
              message: t('vouches.confirm.invalid.message'),
            }}
          >
            {({ profile }) =>
              isAwaitingVouch ? (
                <VouchRequestDetails vouchLink={vouchLink} />
              ) : (
                <VouchOutcome profile={profile} />
              )
            }
          </QueryState>
        )}
      </ScreenScroll>
    </Screen>
  );
}
