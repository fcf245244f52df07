import { useNavigation } from '@react-navigation/native';
import { useOpenChatMutation } from '../../services/api/chats';
import { useMutationRunner } from '../useMutationRunner';
import { useVouchGuard } from '../useVouchGuard';

/** Returns `openChat(profileId, { listingId }?)`. The listing is attached to the next message. */
export function useOpenChat() {
  const navigation = useNavigation();
  const guardAction = useVouchGuard();
  const runMutation = useMutationRunner();
  const [openChat] = useOpenChatMutation();

  return guardAction(async (profileId, threadParams) => {
    const { data: chat } = await runMutation(openChat(profileId));
    // The member may have left the screen during a slow request.
    if (chat && navigation.isFocused()) {
      navigation.navigate('ChatThread', { ...threadParams, chatId: chat.id });
    }
  });
}
