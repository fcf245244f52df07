import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';

export default function UnreadDot() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return <View role="img" aria-label={t('common.unread')} style={styles.dot} />;
}

const createStyles = ({ colors, radii }) => ({
  dot: { width: 12, height: 12, borderRadius: radii.round, backgroundColor: colors.primary },
});
