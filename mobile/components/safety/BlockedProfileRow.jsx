import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfileBlock } from '../../hooks/useProfileBlock';
import { Avatar, Button, Card, Column, IconButton, Row, Text } from '../ui';

export default function BlockedProfileRow({ profileBlock: { profile, createdAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { confirmUnblock } = useProfileBlock();

  return (
    <Card>
      <Row gap="md" stacksOnLargeText>
        <Avatar profile={profile} />
        <Column fills>
          <Text variant="rowTitle">{profile.displayName}</Text>
          <Text variant="caption" color="textMuted">
            {t('safety.blocked.since', { date: formatDate(createdAt) })}
          </Text>
        </Column>
        <Row gap="xs" wraps>
          <IconButton
            icon="flag-outline"
            label={t('safety.blocked.report', { name: profile.displayName })}
            onPress={() =>
              navigation.navigate('Report', { targetType: 'profile', targetId: profile.id })
            }
          />
          <Button
            label={t('safety.unblock.confirm')}
            accessibilityHint={profile.displayName}
            variant="secondary"
            isCompact
            onPress={() => confirmUnblock(profile)}
          />
        </Row>
      </Row>
    </Card>
  );
}
