import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';
import { ACTION_STYLES } from './actionStyles';

/** The report's reason, and its outcome once it has one. */
export default function ReportBadges({ report: { reason, lastActionType } }) {
  const { t } = useTranslation();

  return (
    <>
      <Badge icon="flag-outline" tone="accent" label={t(`safety.reasons.${reason}.label`)} />
      {lastActionType ? (
        <Badge
          {...ACTION_STYLES[lastActionType]}
          label={t(`moderation.actions.${lastActionType}.done`)}
        />
      ) : null}
    </>
  );
}
