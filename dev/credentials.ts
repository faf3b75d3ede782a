/** Test credentials for the preview's scenarios and the tests. */
export const TEST_API_TOKEN = 'dev-token-0123456789abcdefghijkl';
export const TEST_PIN = '1234';
export const TEST_RECOVERY_CODE = '123456789012';
