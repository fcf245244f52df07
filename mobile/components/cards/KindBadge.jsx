import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const BADGE_BY_KIND = {
  give: { icon: 'gift-outline', tone: 'primary' },
  ask: { icon: 'hand-wave-outline', tone: 'accent' },
};

export default function KindBadge({ kind, style }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.kinds.${kind}`)} {...BADGE_BY_KIND[kind]} style={style} />;
}
