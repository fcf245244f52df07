import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useStyles } from '../../hooks/useStyles';
import { Card, Column, Row, Text } from '../ui';
import OrganizationLogo from './OrganizationLogo';
import RoleBadge from './RoleBadge';

export default function OrganizationRow({ organization, showsDescription }) {
  const { id: orgId, name, description, logoUrl, memberCount, distanceM, role } = organization;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { formatDistance } = useFormatters();

  return (
    <Card onPress={() => navigation.navigate('Organization', { orgId })} style={styles.card}>
      <Row gap="md" stacksOnLargeText>
        <OrganizationLogo orgId={orgId} url={logoUrl} size={56} />
        <Column fills gap="xs">
          <Text variant="rowTitle">{name}</Text>
          <Row isSpread wraps gap="xs">
            <Text variant="caption" color="textMuted" style={styles.caption}>
              {t('organizations.memberCount', { count: memberCount })} · {formatDistance(distanceM)}
            </Text>
            {role !== null && <RoleBadge role={role} />}
          </Row>
        </Column>
      </Row>
      {showsDescription && description ? (
        <Text color="textMuted" numberOfLines={2}>
          {description}
        </Text>
      ) : null}
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.sm, padding: 14 },
  caption: { flexShrink: 1 },
});
