import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import Chip from './Chip';
import Row from './Row';

/**
 * One choice among `options`, each `{ value, label, icon? }`. `label` names the group for a screen
 * reader. With `fills`, or at large text sizes, the chips stretch to the full width.
 */
export default function ChoiceChips({ label, options, value, fills, onChange }) {
  const styles = useStyles(createStyles);
  const isStretched = useIsLargeText() || fills;
  return (
    <Row wraps role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={isStretched && styles.stretched}
        />
      ))}
    </Row>
  );
}

const createStyles = ({ spacing }) => ({
  stretched: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
