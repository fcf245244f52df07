// Not `presentation: 'modal'`: sheets, dialogs and toasts would be drawn behind a native modal.
export const COMPOSER_OPTIONS = { animation: 'slide_from_bottom' };
