import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { AuditLog, ReportList } from '../../components/moderation';
import { ChoiceChips } from '../../components/ui';

const VIEWS = ['open', 'resolved', 'log'];

export default function ModerationQueueScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState('open');
  const header = (
    <ChoiceChips
      label={t('moderation.menuDetail')}
      options={VIEWS.map((value) => ({ value, label: t(`moderation.views.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );

  return (
    <Screen title={t('moderation.title')}>
      {view === 'log' ? <AuditLog header={header} /> : <ReportList status={view} header={header} />}
    </Screen>
  );
}
