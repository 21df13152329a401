export const TEMPLATE_APPEARANCE = { icon: 'calendar-text-outline', tone: 'success' };
