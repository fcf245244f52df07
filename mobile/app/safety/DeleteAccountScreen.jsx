import { useTranslation } from 'react-i18next';
import { HeroMessage, HeroScreen } from '../../components/common';
import { ExportDataRow } from '../../components/safety';
import { Button, CardList, InfoRow } from '../../components/ui';
import { useAccountDeletion } from '../../hooks/safety/useAccountDeletion';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { confirmDeletion, isDeleting } = useAccountDeletion();

  return (
    <HeroScreen
      hero={
        <HeroMessage
          illustration="wave"
          title={t('safety.deletion.title')}
          message={t('safety.deletion.message')}
        />
      }
      footer={
        <Button
          label={t('safety.deletion.submit')}
          variant="danger"
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      }
    >
      <CardList>
        <InfoRow
          icon="delete-outline"
          tone="danger"
          title={t('safety.deletion.erased.title')}
          text={t('safety.deletion.erased.text')}
        />
        <InfoRow
          icon="swap-horizontal"
          tone="accent"
          title={t('safety.deletion.cancelled.title')}
          text={t('safety.deletion.cancelled.text')}
        />
        <InfoRow
          icon="history"
          title={t('safety.deletion.kept.title')}
          text={t('safety.deletion.kept.text')}
        />
      </CardList>
      <CardList>
        <ExportDataRow />
      </CardList>
    </HeroScreen>
  );
}
