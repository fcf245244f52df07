import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useUsernameCheck } from '../../hooks/profiles/useUsernameCheck';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Badge, TextField } from '../ui';

// This Android keyboard has no word suggestions, which conflict with lowercasing during typing.
const KEYBOARD_TYPE = Platform.select({ android: 'visible-password', default: 'ascii-capable' });

export default function UsernameField({ control }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { isAvailable, errorMessage } = useUsernameCheck(control);
  const { field, fieldState } = useController({ control, name: 'username' });
  const { ref, value, onChange, onBlur } = field;
  const availableLabel = t('profiles.form.usernameAvailable');

  return (
    <TextField
      ref={ref}
      label={t('profiles.form.username')}
      icon="at"
      value={value}
      onChangeText={(text) => onChange(text.toLowerCase())}
      onBlur={onBlur}
      error={errorMessage ?? fieldState.error?.message}
      hint={isAvailable && isLargeText ? availableLabel : t('profiles.form.usernameHint')}
      trailing={isAvailable && !isLargeText && <Badge icon="check" label={availableLabel} />}
      keyboardType={KEYBOARD_TYPE}
      autoComplete="username-new"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
