import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { useVouchGuard } from '../../hooks/useVouchGuard';
import { Button, IconButton, Row } from '../ui';

// At large text sizes the labels would cover the content, so only the icons show.
function FloatingButton(props) {
  const styles = useStyles(createStyles);
  return useIsLargeText() ? (
    <IconButton size={56} style={styles.button} {...props} />
  ) : (
    <Button isCompact style={styles.button} {...props} />
  );
}

/** Floats over the map or its list. `viewButton` holds Button props; `children` follow it. */
export default function MapButtons({ viewButton, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const guardAction = useVouchGuard();

  return (
    <Row isSpread style={styles.row}>
      <Row>
        {viewButton && <FloatingButton variant="surface" {...viewButton} />}
        {children}
      </Row>
      <FloatingButton
        variant="primary"
        icon="camera"
        label={t('finds.pinFind')}
        onPress={guardAction(() => navigation.navigate('ComposeFind'))}
      />
    </Row>
  );
}

const createStyles = ({ shadows }) => ({
  row: { pointerEvents: 'box-none' },
  button: { flexShrink: 1, boxShadow: shadows.raised },
});
