import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Button, IllustratedMessage } from '../ui';
import Backdrop from './Backdrop';

/** Other props go to IllustratedMessage. */
export default function Dialog({
  title,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
  ...messageProps
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <Backdrop title={title} onClose={() => onAnswer(false)}>
      <SafeAreaView style={styles.frame}>
        <Animated.View
          entering={FadeInDown.duration(200)}
          style={[styles.dialog, isLargeText && styles.wide]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <IllustratedMessage size={104} title={title} {...messageProps} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
              style={styles.confirm}
            />
            {cancelLabel !== null && (
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="text"
                isCompact
                onPress={() => onAnswer(false)}
              />
            )}
          </ScrollView>
        </Animated.View>
      </SafeAreaView>
    </Backdrop>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  frame: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    flexShrink: 1,
    margin: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  wide: { margin: spacing.sm },
  content: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.xxl },
  confirm: { marginTop: spacing.md },
});
