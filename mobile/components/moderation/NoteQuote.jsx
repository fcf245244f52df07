import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { Text } from '../ui';

export default function NoteQuote({ note }) {
  const styles = useStyles(createStyles);

  return note ? (
    <View style={styles.quote}>
      <Text>{`“${note}”`}</Text>
    </View>
  ) : null;
}

const createStyles = ({ colors, spacing, radii }) => ({
  quote: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.background },
});
