import { useTranslation } from 'react-i18next';
import { CODE_LENGTH, CodeInput } from '../../components/auth';
import { HeroMessage, HeroScreen } from '../../components/common';
import { Button, FieldError, Text } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { useCodeCheck } from '../../hooks/session/useCodeCheck';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';

export default function CodeCheckScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const showToast = useToast();
  const { email } = route.params;
  const {
    code,
    errorMessage,
    isVerifying,
    isResending,
    secondsUntilResend,
    changeCode,
    submitCode,
    resendCode,
  } = useCodeCheck(email);

  function handleChange(newCode) {
    changeCode(newCode);
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      submitCode(newCode);
    }
  }

  async function handleResend() {
    if (await resendCode()) {
      showToast(t('auth.code.resent'));
    }
  }

  return (
    <HeroScreen
      hero={
        <HeroMessage
          illustration="envelope"
          title={t('auth.code.title')}
          message={t('auth.code.message')}
        >
          <Text
            variant={isLargeText ? 'badge' : 'rowTitle'}
            color="onHeader"
            isCentered
            style={styles.email}
          >
            {email}
          </Text>
        </HeroMessage>
      }
    >
      <CodeInput value={code} isInvalid={Boolean(errorMessage)} onChange={handleChange} />
      <FieldError message={errorMessage} style={styles.error} />
      <Button
        label={t('common.continue')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={isVerifying}
        onPress={() => submitCode(code)}
      />
      {secondsUntilResend > 0 ? (
        <Text color="textMuted" isCentered>
          {t('auth.code.resendIn', { seconds: String(secondsUntilResend).padStart(2, '0') })}
        </Text>
      ) : (
        <Button
          label={t('auth.code.resend')}
          variant="secondary"
          isLoading={isResending}
          onPress={handleResend}
        />
      )}
      <Button
        label={t('auth.code.changeEmail')}
        variant="text"
        isCompact
        onPress={navigation.goBack}
      />
    </HeroScreen>
  );
}

const createStyles = ({ spacing }) => ({
  email: { maxWidth: '100%', marginTop: -spacing.sm },
  error: { justifyContent: 'center' },
});
