import { CardList, MenuRow, Text } from '../ui';
import BottomSheet from './BottomSheet';

/** `actions` are MenuRow props: `{ icon, label, detail?, isDestructive?, onPress }`. Falsy ones are skipped. */
export default function ActionSheet({ isOpen, title, message, actions, onClose }) {
  function handlePress(action) {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose}>
      {message ? <Text color="textMuted">{message}</Text> : null}
      <CardList>
        {actions.filter(Boolean).map((action) => (
          <MenuRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => handlePress(action)}
          />
        ))}
      </CardList>
    </BottomSheet>
  );
}
