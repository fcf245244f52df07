import { ScrollView } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/theme';

/** A row that scrolls sideways. It runs through its parent's padding to the edges of the screen. */
export default function ScrollRow({ gap = 'sm', ...props }) {
  const styles = useStyles(createStyles);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
      {...props}
    />
  );
}

const createStyles = () => ({
  frame: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  // The vertical padding keeps the children's shadows from being clipped.
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
