import { View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../styles/theme';

/** The padding of a sheet's content, which ends clear of the tab bar or the home indicator. */
export default function ScreenContent({ style, children }) {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <View style={[{ gap: spacing.lg, padding: spacing.lg, paddingBottom }, style]}>{children}</View>
  );
}
