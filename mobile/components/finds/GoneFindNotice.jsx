import { useTranslation } from 'react-i18next';
import { useFind } from '../../hooks/finds/useFind';
import { Notice } from '../ui';

/** Warns a member who is on their way that the find has gone in the meantime. */
export default function GoneFindNotice({ findId }) {
  const { t } = useTranslation();
  const { isGone } = useFind(findId);

  return isGone ? (
    <Notice
      tone="danger"
      icon="eye-off-outline"
      title={t('finds.gone.title')}
      message={t('finds.gone.message')}
    />
  ) : null;
}
