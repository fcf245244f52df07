import { useTranslation } from 'react-i18next';
import { QueryState, Screen, ScreenScroll } from '../../components/common';
import { useGetMeQuery } from '../../services/api/me';

/** Shown between sign-in and the first response of GET /me. */
export default function SessionLoadingScreen() {
  const { t } = useTranslation();
  const meQuery = useGetMeQuery();

  return (
    <Screen leading={null} title={t('common.appName')}>
      <ScreenScroll>
        <QueryState query={meQuery} />
      </ScreenScroll>
    </Screen>
  );
}
