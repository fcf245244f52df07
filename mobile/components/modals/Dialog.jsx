import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles';
import { Button, Celebration, Photo, Text } from '../ui';
import Backdrop from './Backdrop';

export default function Dialog({
  illustration,
  isCelebration,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Backdrop title={title} onClose={() => onAnswer(false)}>
      <SafeAreaView style={styles.frame}>
        <Animated.View entering={FadeInDown.duration(200)} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {isCelebration && <Celebration illustration={illustration} />}
            {illustration && !isCelebration && (
              <Photo
                illustration={illustration}
                tintId={illustration}
                style={styles.illustration}
              />
            )}
            <Text variant="section" isCentered>
              {title}
            </Text>
            {message ? (
              <Text color="textMuted" isCentered>
                {message}
              </Text>
            ) : null}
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
  content: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.xxl },
  illustration: {
    alignSelf: 'center',
    width: 104,
    height: 104,
    marginBottom: spacing.sm,
    borderRadius: radii.round,
  },
  confirm: { marginTop: spacing.md },
});
