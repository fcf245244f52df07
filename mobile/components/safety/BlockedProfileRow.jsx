import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfileBlock } from '../../hooks/safety/useProfileBlock';
import { useFormatters } from '../../hooks/useFormatters';
import { ProfileSummary } from '../cards';
import { Button, Card, IconButton, Row } from '../ui';

export default function BlockedProfileRow({ profileBlock: { profile, createdAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatName } = useFormatters();
  const { confirmUnblock } = useProfileBlock();
  const name = formatName(profile);

  return (
    <Card>
      <ProfileSummary
        profile={profile}
        details={[t('safety.blocked.since', { date: formatDate(createdAt) })]}
        trailing={
          <Row gap="xs" wraps>
            <IconButton
              icon="flag-outline"
              label={t('safety.blocked.report', { name })}
              onPress={() =>
                navigation.navigate('Report', { targetType: 'profile', targetId: profile.id })
              }
            />
            <Button
              label={t('safety.unblock.confirm')}
              accessibilityHint={name}
              variant="secondary"
              isCompact
              onPress={() => confirmUnblock({ ...profile, displayName: name })}
            />
          </Row>
        }
      />
    </Card>
  );
}
