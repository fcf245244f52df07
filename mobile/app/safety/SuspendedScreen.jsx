import { MINUTE_MS } from '@stoopside/domain/durations';
import { useTranslation } from 'react-i18next';
import { HeroMessage, HeroScreen } from '../../components/common';
import { ContactCard, RulesRow } from '../../components/help';
import { AccountDataMenu } from '../../components/safety';
import { Button, CardList, InfoRow, MenuRow, SectionHeader } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { useSignOut } from '../../hooks/session/useSignOut';
import { useGetMeQuery } from '../../services/api/me';

export default function SuspendedScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { signOut } = useSignOut();
  // A suspended member has no socket, so only polling notices that the account was restored.
  const { refetch, isFetching } = useGetMeQuery(undefined, { pollingInterval: MINUTE_MS });

  async function handleCheck() {
    const { data: profile, error } = await refetch();
    if (error) {
      showToast(error.message, 'error');
    } else if (profile.isSuspended) {
      showToast(t('safety.suspended.unchanged'), 'info');
    }
  }

  return (
    <HeroScreen
      leading={null}
      hero={
        <HeroMessage
          illustration="hourglass"
          title={t('safety.suspended.title')}
          message={t('safety.suspended.message')}
        />
      }
      footer={
        <Button
          label={t('safety.suspended.checkAgain')}
          icon="refresh"
          isLoading={isFetching}
          onPress={handleCheck}
        />
      }
    >
      <CardList>
        <InfoRow
          icon="eye-off-outline"
          tone="accent"
          title={t('safety.suspended.hidden.title')}
          text={t('safety.suspended.hidden.text')}
        />
        <InfoRow
          icon="scale-balance"
          title={t('safety.suspended.appeal.title')}
          text={t('safety.suspended.appeal.text')}
        />
      </CardList>
      <ContactCard />
      <CardList>
        <RulesRow />
        <MenuRow
          icon="logout"
          label={t('settings.signOut.label')}
          trailing={null}
          onPress={signOut}
        />
      </CardList>
      <SectionHeader title={t('safety.settings.data')} />
      <AccountDataMenu />
    </HeroScreen>
  );
}
