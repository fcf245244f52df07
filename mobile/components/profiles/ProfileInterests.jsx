import { listSharedInterests } from '@stoopside/domain/sharedInterests';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { Column, Row, Text } from '../ui';
import InterestBadges from './InterestBadges';

function InterestGroup({ label, interests, tone }) {
  if (interests.length === 0) {
    return null;
  }
  return (
    <Column fills gap="xs">
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      <InterestBadges interests={interests} tone={tone} />
    </Column>
  );
}

/** A neighbor's interests, with those that the member shares first. */
export default function ProfileInterests({ profile }) {
  const { t } = useTranslation();
  const me = useMe();
  const sharedInterests =
    profile.id === me.id ? [] : listSharedInterests(profile.interests, me.interests);

  if (profile.interests.length === 0) {
    return null;
  }
  return (
    <Row wraps gap="md">
      <InterestGroup
        label={t('profiles.neighbor.sharedInterests')}
        interests={sharedInterests}
        tone="primary"
      />
      <InterestGroup
        label={
          sharedInterests.length > 0
            ? t('profiles.neighbor.otherInterests')
            : t('profiles.neighbor.allInterests')
        }
        interests={profile.interests.filter((interest) => !sharedInterests.includes(interest))}
        tone="neutral"
      />
    </Row>
  );
}
