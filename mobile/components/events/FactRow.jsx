import { Icon, ListRow } from '../ui';

/** A ListRow that states a fact. With `onPress` it is a button that ends in `actionIcon`. */
export default function FactRow({ actionIcon = 'chevron-right', hint, onPress, ...rowProps }) {
  return (
    <ListRow
      accessibilityHint={hint}
      trailing={onPress && <Icon name={actionIcon} color="textMuted" />}
      onPress={onPress}
      {...rowProps}
    />
  );
}
