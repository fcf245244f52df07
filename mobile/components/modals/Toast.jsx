import { Platform, useWindowDimensions } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/theme';
import { Column, IconCircle, Text } from '../ui';

const ICON_BY_TONE = {
  success: { icon: 'check', tone: 'primary' },
  info: { icon: 'information-variant', tone: 'accent' },
  error: { icon: 'alert-outline', tone: 'danger' },
};

export default function Toast({ message, tone }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  // gluestack wraps a toast in React Native's SafeAreaView, which has no effect on Android.
  const topInset = Platform.OS === 'android' ? insets.top : 0;

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(200)}
      style={[styles.toast, { width: width - 2 * spacing.lg, marginTop: topInset + spacing.sm }]}
    >
      {!isLargeText && <IconCircle {...ICON_BY_TONE[tone]} />}
      <Column fills>
        <Text variant="label">{message}</Text>
      </Column>
    </Animated.View>
  );
}

const createStyles = ({ colors, radii, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
});
