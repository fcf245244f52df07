import { TextInput } from 'react-native';

/** Takes a whole 'YYYY-MM-DDTHH:mm' value as text; see pickDateTime. */
export default function FakeDateTimePicker({ label, value, onChange, onClose }) {
  function handleChangeText(wallClock) {
    onClose();
    onChange(wallClock);
  }

  return <TextInput aria-label={label} value={value} onChangeText={handleChangeText} />;
}
