import { useTranslation } from 'react-i18next';
import { useProfileFormatters } from '../../hooks/profiles/useProfileFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { useMe } from '../../hooks/useMe';
import { usePushScreen } from '../../hooks/usePushScreen';
import { MONTH_FORMAT } from '../../utils/dateFormats';
import { CardList, MenuRow, Notice } from '../ui';
import ProfileBannerCard from './ProfileBannerCard';
import ProfileInterests from './ProfileInterests';
import ProfileTotals from './ProfileTotals';

/** `profile` is the response of GET /profiles/:id. */
export default function ProfileOverview({ profile }) {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { formatDate, formatName } = useFormatters();
  const { formatProfileDistance, formatVoucher } = useProfileFormatters();
  const me = useMe();
  const date = formatDate(profile.createdAt, MONTH_FORMAT);

  return (
    <>
      {profile.id === me.id && (
        <Notice tone="primary" icon="eye-outline" title={t('profiles.neighbor.ownProfile')} />
      )}
      <ProfileBannerCard
        profile={profile}
        title={formatName(profile)}
        details={[
          `@${profile.username}`,
          formatProfileDistance(profile),
          t('profiles.neighbor.memberSince', { date }),
        ]}
      >
        <ProfileTotals profile={profile} />
        {profile.wouldAgainCount > 0 && (
          <Notice
            tone="primary"
            icon="thumb-up-outline"
            title={t('profiles.wouldAgain', { count: profile.wouldAgainCount })}
          />
        )}
        {profile.status === 'pending' && (
          <Notice icon="clock-outline" title={t('vouches.waiting')} />
        )}
        <ProfileInterests profile={profile} />
      </ProfileBannerCard>
      {profile.voucher && (
        <CardList>
          <MenuRow
            icon="handshake-outline"
            label={formatVoucher(profile)}
            onPress={() => pushScreen('NeighborProfile', { profileId: profile.voucher.id })}
          />
        </CardList>
      )}
    </>
  );
}
