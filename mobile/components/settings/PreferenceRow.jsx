import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { updatePreferences } from '../../store/preferencesSlice';
import { ChoiceSheet } from '../modals';
import { MenuRow } from '../ui';

/** Shows the preference `name` of this phone, and opens a ChoiceSheet with its `options`. */
export default function PreferenceRow({ name, icon, label, message, options }) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state.preferences[name]);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        detail={selectedOption.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isOpen={isOpen}
        title={label}
        message={message}
        options={options}
        value={value}
        onChange={(newValue) => dispatch(updatePreferences({ [name]: newValue }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
