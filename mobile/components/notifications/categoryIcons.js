/** IconCircle props for each notification category. */
export const ICON_BY_CATEGORY = {
  messages: { icon: 'chat-outline' },
  exchanges: { icon: 'swap-horizontal' },
  matches: { icon: 'creation-outline' },
  reminders: { icon: 'clock-outline', tone: 'accent' },
  community: { icon: 'home-city-outline' },
};
