import { sendCodeSchema } from '@stoopside/domain/schemas/auth';
import { useTranslation } from 'react-i18next';
import { HeroMessage, HeroScreen } from '../../components/common';
import { FormTextField } from '../../components/forms';
import { Button } from '../../components/ui';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useSendCodeMutation } from '../../services/api/auth';

export default function EmailEntryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isJoining } = route.params;
  const form = useSchemaForm(sendCodeSchema, { email: '' });
  const [sendCode, { isLoading }] = useSendCodeMutation();

  const handleSubmit = form.handleSubmit(async ({ email }) => {
    const { error } = await sendCode({ email });
    if (error) {
      form.setError('email', { message: error.message });
    } else {
      navigation.navigate('CodeCheck', { email });
    }
  });

  return (
    <HeroScreen
      hero={
        <HeroMessage
          illustration={isJoining ? 'wave' : 'key'}
          title={isJoining ? t('auth.email.joinTitle') : t('auth.email.signInTitle')}
          message={t('auth.email.message')}
        />
      }
      footer={
        <Button label={t('auth.email.submit')} isLoading={isLoading} onPress={handleSubmit} />
      }
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email.label')}
        hint={t('auth.email.hint')}
        placeholder={t('auth.email.placeholder')}
        icon="email-outline"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={handleSubmit}
      />
    </HeroScreen>
  );
}
