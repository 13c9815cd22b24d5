import type * as phone from './device-alerts';

// A browser tab can schedule nothing and has no icon to badge. The badges inside the app remain.
export const setReminders: typeof phone.setReminders = () => Promise.resolve();
export const setIconBadge: typeof phone.setIconBadge = () => Promise.resolve();
