import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../ui';
import { ICON_BY_INTEREST } from './interestIcons';

export default function InterestBadges({ interests, tone }) {
  const { t } = useTranslation();

  return (
    <Row wraps gap="xs">
      {interests.map((interest) => (
        <Badge
          key={interest}
          tone={tone}
          icon={ICON_BY_INTEREST[interest]}
          label={t(`profiles.interests.${interest}`)}
        />
      ))}
    </Row>
  );
}
