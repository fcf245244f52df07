export function useChatSync() {}
