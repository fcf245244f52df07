import { MAX_VOUCHES_PER_WINDOW, VOUCH_WINDOW_DAYS } from '@stoopside/domain/schemas/vouches';
import { useTranslation } from 'react-i18next';
import { useProfileFormatters } from '../../hooks/profiles/useProfileFormatters';
import { useAge } from '../../hooks/useAge';
import { useFormatters } from '../../hooks/useFormatters';
import { DATE_TIME_FORMAT } from '../../utils/dateFormats';
import ProfileBannerCard from '../profiles/ProfileBannerCard';
import ProfileInterests from '../profiles/ProfileInterests';
import { CardList, InfoRow, Notice, Quote } from '../ui';

const QUOTA = { max: MAX_VOUCHES_PER_WINDOW, windowDays: VOUCH_WINDOW_DAYS };

/** Who is asking, and what a vouch means. `vouchLink` is the response of GET /vouch-links/:token. */
export default function VouchRequestDetails({ vouchLink }) {
  const { t } = useTranslation();
  const { formatDate, formatName } = useFormatters();
  const { formatProfileDistance } = useProfileFormatters();
  const { profile, remainingCount, nextAllowedAt } = vouchLink;
  const age = useAge(profile.createdAt);

  return (
    <>
      {remainingCount === 0 && (
        <Notice
          icon="clock-outline"
          title={t('vouches.confirm.limitTitle', QUOTA)}
          message={t('vouches.confirm.limitDetail', {
            time: formatDate(nextAllowedAt, DATE_TIME_FORMAT),
          })}
        />
      )}
      <ProfileBannerCard
        profile={profile}
        title={t('vouches.confirm.title', { name: formatName(profile) })}
        details={[
          `@${profile.username}`,
          formatProfileDistance(profile),
          t('vouches.confirm.joined', { age }),
        ]}
      >
        {profile.introduction ? <Quote text={profile.introduction} /> : null}
        <ProfileInterests profile={profile} />
      </ProfileBannerCard>
      <CardList>
        <InfoRow
          isCompact
          icon="shield-check-outline"
          title={t('vouches.confirm.publicTitle')}
          text={t('vouches.confirm.publicDetail')}
        />
        <InfoRow
          isCompact
          icon="ticket-confirmation-outline"
          tone="accent"
          title={t('vouches.confirm.remaining', { count: remainingCount })}
          text={t('vouches.confirm.quotaDetail', QUOTA)}
        />
      </CardList>
    </>
  );
}
