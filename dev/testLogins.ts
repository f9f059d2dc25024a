export const DEMO_EMAIL = 'demo@example.com';

/** The password of the demo account and of every account that a test creates. */
export const TEST_PASSWORD = 'offshore-at-dawn';
