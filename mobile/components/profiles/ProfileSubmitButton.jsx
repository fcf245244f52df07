import { useFormState } from 'react-hook-form';
import { useUsernameCheck } from '../../hooks/profiles/useUsernameCheck';
import { Button } from '../ui';

/** Disabled while the username is known to be taken or malformed. */
export default function ProfileSubmitButton({ control, label, onPress }) {
  const { isSubmitting } = useFormState({ control });
  const { errorMessage } = useUsernameCheck(control);

  return (
    <Button
      label={label}
      isDisabled={errorMessage !== null}
      isLoading={isSubmitting}
      onPress={onPress}
    />
  );
}
