export function useVouchPrompts() {}
