import Icon from './Icon';
import IconCircle from './IconCircle';
import ListRow from './ListRow';

/** A button in a CardList. `trailing` replaces the chevron, and null removes it. */
export default function MenuRow({ icon, label, detail, isDestructive, ...rowProps }) {
  return (
    <ListRow
      aria-label={label}
      accessibilityHint={detail}
      leading={icon && <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
      title={label}
      titleColor={isDestructive ? 'danger' : 'text'}
      detail={detail}
      trailing={<Icon name="chevron-right" color="textMuted" />}
      {...rowProps}
    />
  );
}
