export const SAFETY_SCREENS = [];

export const ACCOUNT_SCREENS = [];

export const SUSPENDED_SCREENS = [];
