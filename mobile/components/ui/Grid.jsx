import { Children } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';

/** A short list of tiles in two columns, or one at large text sizes. */
export default function Grid({ children }) {
  const styles = useStyles(createStyles);
  const width = useIsLargeText() ? '100%' : '50%';

  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((tile) => (
        <View key={tile.key} style={[styles.cell, { width }]}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
