import { useTranslation } from 'react-i18next';
import { getRequestState } from '../../utils/requestState';
import { Badge, Row } from '../ui';

const TONE_BY_STATE = {
  pending: 'accent',
  inLine: 'accent',
  accepted: 'primary',
  onLoan: 'primary',
  done: 'primary',
  returned: 'primary',
  declined: 'neutral',
  cancelled: 'neutral',
  calledOff: 'neutral',
};

export default function RequestStateBadge({ exchangeRequest }) {
  const { t } = useTranslation();
  const state = getRequestState(exchangeRequest);

  return (
    <Row>
      <Badge label={t(`requests.states.${state}`)} tone={TONE_BY_STATE[state]} />
    </Row>
  );
}
