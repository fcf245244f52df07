import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const BADGE_BY_ROLE = {
  steward: { icon: 'shield-star-outline', tone: 'accent' },
  member: { icon: 'check', tone: 'primary' },
};

export default function RoleBadge({ role }) {
  const { t } = useTranslation();
  return <Badge label={t(`organizations.roles.${role}`)} {...BADGE_BY_ROLE[role]} />;
}
