import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useStyles } from '../../hooks/useStyles';
import { Badge, Button, Card, Row } from '../ui';
import QrCode from './QrCode';

export default function VouchLinkCard({ url }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { system } = useDeviceServices();
  const showToast = useToast();

  async function handleCopy() {
    await system.writeClipboard(url);
    showToast(t('vouches.wait.copied'));
  }

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('vouches.wait.qrCode')} style={styles.code}>
        <QrCode value={url} size={124} color={colors.onTint} />
      </View>
      <Row wraps style={styles.status}>
        <Badge tone="accent" icon="clock-outline" label={t('vouches.waiting')} />
        <Button
          variant="text"
          isCompact
          icon="content-copy"
          label={t('vouches.wait.copy')}
          onPress={handleCopy}
          style={styles.copy}
        />
      </Row>
    </Card>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  card: { gap: 0, paddingTop: spacing.sm, paddingBottom: 0 },
  // Dark on white in both themes, because some scanners cannot read an inverted code.
  code: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.onHeader,
  },
  status: { justifyContent: 'center' },
  copy: { paddingHorizontal: spacing.sm },
});
