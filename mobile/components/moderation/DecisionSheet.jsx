import { MAX_NOTE_LENGTH } from '@stoopside/domain/limits';
import { moderationActionSchema } from '@stoopside/domain/schemas/safety';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmContext';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { useApplyModerationActionMutation } from '../../services/api/reports';
import { FormTextField } from '../forms';
import { BottomSheet } from '../modals';
import { CardList, MenuRow } from '../ui';
import { ACTION_STYLES } from './actionStyles';

const isDestructiveAction = (type) => ACTION_STYLES[type].tone === 'danger';

export default function DecisionSheet({ isOpen, report, onClose }) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const runMutation = useMutationRunner();
  const form = useSchemaForm(moderationActionSchema, { note: '' });
  const [applyAction, { isLoading }] = useApplyModerationActionMutation();
  const getActionText = (type, key) =>
    t(`moderation.actions.${type}.${key}`, { name: report.author?.displayName });

  function confirmDestructiveAction(type) {
    return confirmAction({
      title: getActionText(type, 'question'),
      message: getActionText(type, 'warning'),
      confirmLabel: getActionText(type, 'confirm'),
      isDestructive: true,
    });
  }

  async function submitAction(type, note) {
    if (isDestructiveAction(type) && !(await confirmDestructiveAction(type))) {
      return;
    }
    const { error } = await runMutation(
      applyAction({ reportId: report.id, type, note }),
      getActionText(type, 'done'),
    );
    if (!error) {
      form.reset();
      onClose();
    }
  }

  return (
    <BottomSheet isOpen={isOpen} title={t('moderation.decision')} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="note"
        label={t('moderation.noteLabel')}
        hint={t('moderation.noteHint')}
        characterLimit={MAX_NOTE_LENGTH}
        autoCapitalize="sentences"
        autoComplete="off"
        returnKeyType="done"
      />
      <CardList>
        {report.availableActions.map((type) => (
          <MenuRow
            key={type}
            icon={ACTION_STYLES[type].icon}
            label={getActionText(type, 'label')}
            detail={getActionText(type, 'detail')}
            isDestructive={isDestructiveAction(type)}
            disabled={isLoading}
            trailing={null}
            onPress={form.handleSubmit(({ note }) => submitAction(type, note))}
          />
        ))}
      </CardList>
    </BottomSheet>
  );
}
