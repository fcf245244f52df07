import { useTranslation } from 'react-i18next';
import { QueryState, Screen, ScreenScroll } from '../../components/common';
import { Button } from '../../components/ui';
import { useSignOut } from '../../hooks/session/useSignOut';
import { useGetMeQuery } from '../../services/api/me';

/** Shown between sign-in and the first response of GET /me. */
export default function SessionLoadingScreen() {
  const { t } = useTranslation();
  const meQuery = useGetMeQuery();
  const { signOut } = useSignOut();

  return (
    <Screen leading={null} title={t('common.appName')}>
      <ScreenScroll>
        <QueryState query={meQuery} />
        {meQuery.isError && (
          <Button variant="text" label={t('settings.signOut.label')} onPress={signOut} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
