import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner, QueryState, Screen, ScreenScroll } from '../../components/common';
import {
  AuditLogEntry,
  DecisionSheet,
  ReporterCard,
  SnapshotCard,
  VouchChain,
} from '../../components/moderation';
import { Button, SectionHeader } from '../../components/ui';
import { useGetReportQuery } from '../../services/api/reports';

export default function ReportDetailScreen({ route }) {
  const { t } = useTranslation();
  const reportQuery = useGetReportQuery(route.params.reportId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { targetType, resolvedAt, availableActions = [] } = reportQuery.currentData ?? {};

  return (
    <Screen
      title={t('moderation.report')}
      subtitle={targetType && t(`moderation.targets.${targetType}`)}
      footer={
        availableActions.length > 0 && (
          <Button
            icon="gavel"
            label={resolvedAt ? t('moderation.changeDecision') : t('moderation.decide')}
            variant={resolvedAt ? 'secondary' : 'primary'}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <ScreenScroll onRefresh={reportQuery.refetch}>
        <OfflineBanner />
        <QueryState query={reportQuery}>
          {(report) => (
            <>
              <SnapshotCard report={report} />
              <ReporterCard report={report} />
              {report.author && (
                <>
                  <SectionHeader title={t('moderation.vouchChain')} />
                  <VouchChain chain={report.vouchChain} />
                </>
              )}
              {report.actions.length > 0 && <SectionHeader title={t('moderation.history')} />}
              {report.actions.map((action) => (
                <AuditLogEntry key={action.id} action={action} />
              ))}
              <DecisionSheet
                isOpen={isSheetOpen}
                report={report}
                onClose={() => setIsSheetOpen(false)}
              />
            </>
          )}
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}
