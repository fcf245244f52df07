import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useUsernameCheck } from '../../hooks/useUsernameCheck';
import { Badge, TextField } from '../ui';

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
      keyboardType="ascii-capable"
      autoComplete="username-new"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
