import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { HeroScreen } from '../../components/common';
import { ProfileFields, ProfileSubmitButton, RulesField } from '../../components/profiles';
import { Button, Column, Row, Text } from '../../components/ui';
import { useOnboardingForm } from '../../hooks/profiles/useOnboardingForm';
import { useSignOut } from '../../hooks/session/useSignOut';
import { useMe } from '../../hooks/useMe';

export default function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const { signOut } = useSignOut();
  const scrollRef = useRef(null);

  function scrollToRules() {
    Keyboard.dismiss();
    scrollRef.current.scrollToEnd();
  }

  const { control, submitForm } = useOnboardingForm({ onRulesRequired: scrollToRules });

  return (
    <HeroScreen
      leading={null}
      scrollRef={scrollRef}
      hero={
        <Column gap="xs">
          <Text variant="title" color="onHeader">
            {t('onboarding.title')}
          </Text>
          <Text color="onHeader">{t('onboarding.message')}</Text>
        </Column>
      }
      footer={
        <ProfileSubmitButton control={control} label={t('common.continue')} onPress={submitForm} />
      }
    >
      <ProfileFields control={control} cornerHint={t('profiles.form.cornerHint')} />
      <RulesField control={control} />
      <Column>
        <Text variant="caption" color="textMuted" isCentered>
          {t('onboarding.signedInAs', { email: me.email })}
        </Text>
        <Row stacksOnLargeText>
          <Button
            fills
            variant="text"
            isCompact
            label={t('settings.signOut.label')}
            onPress={signOut}
          />
          <Button
            fills
            variant="text"
            isCompact
            label={t('safety.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Row>
      </Column>
    </HeroScreen>
  );
}
