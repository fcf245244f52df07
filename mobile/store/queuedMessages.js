/** The offline queue's resource key for the messages of a chat. It also keys the chat's draft. */
export const getChatResourceKey = (chatId) => `chat:${chatId}`;
