import { useTranslation } from 'react-i18next';
import { useListReportsInfiniteQuery } from '../../services/api/reports';
import { ScreenList } from '../common';
import { StateCard } from '../ui';
import ReportRow from './ReportRow';

/** `status` is 'open' or 'resolved'. */
export default function ReportList({ status, header }) {
  const { t } = useTranslation();
  const reportsQuery = useListReportsInfiniteQuery(status);

  return (
    <ScreenList
      query={reportsQuery}
      header={header}
      renderItem={({ item }) => <ReportRow report={item} />}
      empty={
        <StateCard
          illustration={status === 'open' ? 'seedling' : 'mailbox'}
          title={t(`moderation.empty.${status}.title`)}
          message={t(`moderation.empty.${status}.message`)}
        />
      }
    />
  );
}
