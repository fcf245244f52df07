import { MIN_USERNAME_LENGTH } from '@stoopside/domain/limits';
import { usernameSchema } from '@stoopside/domain/schemas/profiles';
import { createErrorMap } from '@stoopside/domain/validationMessages';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCheckUsernameQuery } from '../../services/api/profiles';
import { useDebouncedValue } from '../useDebouncedValue';
import { useMe } from '../useMe';

/** Checks a form's `username` as the member types. Returns `{ isAvailable, errorMessage }`. */
export function useUsernameCheck(control) {
  const { t } = useTranslation();
  const me = useMe();
  const typedText = useWatch({ control, name: 'username' });
  const { data: username, error } = usernameSchema.safeParse(typedText, {
    error: createErrorMap(t),
  });
  const debouncedUsername = useDebouncedValue(username);
  const shouldCheck =
    Boolean(username) && username === debouncedUsername && username !== me.username;
  const { currentData: result } = useCheckUsernameQuery(username, { skip: !shouldCheck });

  // A name that is too short is still being typed, so only submitting reports it.
  if (error && typedText.length >= MIN_USERNAME_LENGTH) {
    return { isAvailable: false, errorMessage: error.issues[0].message };
  }
  return {
    isAvailable: result?.available === true,
    errorMessage: result?.available === false ? t('profiles.form.usernameTaken') : null,
  };
}
