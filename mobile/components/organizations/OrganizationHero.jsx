import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Column, Row, Text } from '../ui';
import OrganizationLogo from './OrganizationLogo';

export default function OrganizationHero({ organization }) {
  const { id, name, description, logoUrl, memberCount, role, distanceM } = organization;
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const relation = role ? t(`organizations.ownRoles.${role}`) : formatDistance(distanceM);

  return (
    <>
      <Row gap="md" stacksOnLargeText>
        <OrganizationLogo orgId={id} url={logoUrl} size={72} />
        <Column fills>
          <Text variant="section" color="onHeader">
            {name}
          </Text>
          <Text variant="caption" color="onHeader">
            {t('organizations.memberCount', { count: memberCount })} · {relation}
          </Text>
        </Column>
      </Row>
      {description ? (
        <Text selectable color="onHeader">
          {description}
        </Text>
      ) : null}
    </>
  );
}
