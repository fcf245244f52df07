import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListModerationActionsInfiniteQuery } from '../../services/api/reports';
import { ScreenList } from '../common';
import { SkeletonRows, StateCard } from '../ui';
import AuditLogEntry from './AuditLogEntry';

export default function AuditLog({ header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actionsQuery = useListModerationActionsInfiniteQuery();

  return (
    <ScreenList
      query={actionsQuery}
      header={header}
      renderItem={({ item }) => (
        <AuditLogEntry
          action={item}
          onPress={() => navigation.navigate('ReportDetail', { reportId: item.reportId })}
        />
      )}
      skeleton={<SkeletonRows hasAvatars />}
      empty={
        <StateCard
          illustration="scroll"
          title={t('moderation.empty.log.title')}
          message={t('moderation.empty.log.message')}
        />
      }
    />
  );
}
