import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { GoingList } from '../../components/organizations';
import { Button, StateCard } from '../../components/ui';
import { useConfirm } from '../../context/ConfirmContext';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import {
  useEndOrgAskMutation,
  useGetOrgAskQuery,
  useListOrgAskResponsesInfiniteQuery,
} from '../../services/api/orgAsks';

export default function OrgAskResponsesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orgAskId } = route.params;
  const confirmAction = useConfirm();
  const runMutation = useMutationRunner();
  const { currentData: orgAsk } = useGetOrgAskQuery(orgAskId);
  const responsesQuery = useListOrgAskResponsesInfiniteQuery(orgAskId);
  const [endOrgAsk, { isLoading }] = useEndOrgAskMutation();

  async function handleEnd() {
    const isConfirmed = await confirmAction({
      title: t('organizations.asks.endTitle'),
      message: t('organizations.asks.endMessage'),
      confirmLabel: t('organizations.asks.endConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await runMutation(endOrgAsk(orgAskId), t('organizations.asks.endDone'));
    if (!error && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t('organizations.asks.whoIsIn')}
      subtitle={orgAsk?.title}
      footer={
        <Button
          variant="dangerSoft"
          label={t('organizations.asks.end')}
          isLoading={isLoading}
          onPress={handleEnd}
        />
      }
    >
      <GoingList
        query={responsesQuery}
        empty={
          <StateCard
            illustration="wave"
            title={t('organizations.asks.nobodyTitle')}
            message={t('organizations.asks.nobodyMessage')}
          />
        }
      />
    </Screen>
  );
}
