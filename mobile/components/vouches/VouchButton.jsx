import { useTranslation } from 'react-i18next';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { useCreateVouchMutation } from '../../services/api/vouches';
import { playSuccessHaptic } from '../../utils/haptics';
import { Button } from '../ui';

export default function VouchButton({ token, isDisabled }) {
  const { t } = useTranslation();
  const runMutation = useMutationRunner();
  const [createVouch, { isLoading, isSuccess }] = useCreateVouchMutation();

  async function handlePress() {
    const { error } = await runMutation(createVouch({ token }));
    if (!error) {
      playSuccessHaptic();
    }
  }

  return (
    <Button
      icon="handshake-outline"
      label={t('vouches.confirm.submit')}
      isDisabled={isDisabled}
      // After a success the button stays busy until the refetched link replaces it.
      isLoading={isLoading || isSuccess}
      onPress={handlePress}
    />
  );
}
