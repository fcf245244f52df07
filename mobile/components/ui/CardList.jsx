import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import Card from './Card';

/** One card that holds a short list of rows, with a divider between them. */
export default function CardList({ children }) {
  const styles = useStyles(createStyles);

  return (
    <Card isFlush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const createStyles = ({ colors, spacing }) => ({
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
});
