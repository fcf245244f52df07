import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { GoingList } from '../../components/organizations';
import { Button, StateCard } from '../../components/ui';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import {
  useEndOrgAskMutation,
  useGetOrgAskQuery,
  useListOrgAskResponsesInfiniteQuery,
} from '../../services/api/orgAsks';

export default function OrgAskResponsesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orgAskId } = route.params;
  const confirmMutation = useConfirmedMutation();
  const { currentData: orgAsk } = useGetOrgAskQuery(orgAskId);
  const responsesQuery = useListOrgAskResponsesInfiniteQuery(orgAskId);
  const [endOrgAsk, { isLoading }] = useEndOrgAskMutation();

  async function handleEnd() {
    const hasSucceeded = await confirmMutation({
      title: t('organizations.asks.endTitle'),
      message: t('organizations.asks.endMessage'),
      confirmLabel: t('organizations.asks.endConfirm'),
      isDestructive: true,
      startMutation: () => endOrgAsk(orgAskId),
      successMessage: t('organizations.asks.endDone'),
    });
    if (hasSucceeded && navigation.isFocused()) {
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
