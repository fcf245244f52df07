import { createReportSchema } from '@stoopside/domain/schemas/safety';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScroll } from '../../components/common';
import { ReportForm } from '../../components/safety';
import { Button, StateCard } from '../../components/ui';
import { useDraftForm } from '../../hooks/forms/useDraftForm';
import { useProfileBlock } from '../../hooks/safety/useProfileBlock';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { useCreateReportMutation } from '../../services/api/reports';

/** With the param `profile`, the confirmation offers to block that member too. */
export default function ReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { targetType, targetId, profile } = route.params;
  const runMutation = useMutationRunner();
  const { confirmBlock } = useProfileBlock();
  const [createReport, { isLoading, isSuccess }] = useCreateReportMutation();
  const { form, discardDraft } = useDraftForm(
    createReportSchema,
    { targetType, targetId, reason: null, note: '' },
    `report:${targetId}`,
  );
  const reason = useWatch({ control: form.control, name: 'reason' });

  const handleSubmit = form.handleSubmit(async (report) => {
    const { error } = await runMutation(createReport(report));
    if (!error) {
      discardDraft();
    }
  });

  return (
    <Screen
      leading="close"
      title={t(`safety.report.titles.${targetType}`)}
      footer={
        !isSuccess && (
          <Button
            label={t('safety.report.submit')}
            isDisabled={!reason}
            isLoading={isLoading}
            onPress={handleSubmit}
          />
        )
      }
    >
      <ScreenScroll>
        {isSuccess ? (
          <StateCard
            illustration="shield"
            title={t('safety.report.sentTitle')}
            message={t('safety.report.sentMessage')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          >
            {profile && (
              <Button
                label={t('safety.block.action', { name: profile.displayName })}
                variant="dangerSoft"
                onPress={() => confirmBlock(profile)}
              />
            )}
          </StateCard>
        ) : (
          <ReportForm control={form.control} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
