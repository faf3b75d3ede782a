import { createAuthorizer, type Authorizer } from './createAuthorizer';

const VALID_HEADER = 'Bearer secret';

function createAuthorizerAfterFailures(failureCount: number): Authorizer {
  const authorize = createAuthorizer(() => 'secret');
  for (let index = 0; index < failureCount; index += 1) {
    authorize('Bearer wrong', 'hub');
  }
  return authorize;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test.each([VALID_HEADER, 'bearer secret', 'BEARER  secret'])(
  'accepts %j',
  header => {
    expect(createAuthorizerAfterFailures(0)(header, 'hub')).toBeNull();
  },
);

test.each([
  ['Bearer secreT', 'wrong token'],
  ['Bearer secre', 'wrong token'],
  ['Bearer secretsecret', 'wrong token'],
  ['Bearer ', 'wrong token'],
  ['secret', 'Authorization header must be "Bearer <token>"'],
  ['Basic secret', 'Authorization header must be "Bearer <token>"'],
  [undefined, 'Authorization header must be "Bearer <token>"'],
])('refuses %j', (header, error) => {
  expect(createAuthorizerAfterFailures(0)(header, 'hub')).toEqual({
    status: 401,
    body: { error },
    headers: { 'WWW-Authenticate': 'Bearer' },
  });
});

test.each([
  [10, 401],
  [11, 429],
])('failure number %i gets %i', (failureNumber, status) => {
  const authorize = createAuthorizerAfterFailures(failureNumber - 1);

  expect(authorize('Bearer wrong', 'hub')?.status).toBe(status);
});

test('the right token works after 10 failures', () => {
  expect(createAuthorizerAfterFailures(10)(VALID_HEADER, 'hub')).toBeNull();
});

test('a blocked source gets 429 and the remaining seconds, even with the right token', () => {
  const authorize = createAuthorizerAfterFailures(11);
  jest.advanceTimersByTime(20_500);

  expect(authorize(VALID_HEADER, 'hub')).toMatchObject({
    status: 429,
    headers: { 'Retry-After': '40' },
  });
});

test('requests during a block do not extend it', () => {
  const authorize = createAuthorizerAfterFailures(11);
  jest.advanceTimersByTime(59_999);
  authorize('Bearer wrong', 'hub');

  jest.advanceTimersByTime(1);

  expect(authorize(VALID_HEADER, 'hub')).toBeNull();
});

test('a block does not affect another source', () => {
  expect(createAuthorizerAfterFailures(11)(VALID_HEADER, 'laptop')).toBeNull();
});

test('an unreadable token gets 503, and counts no failure', () => {
  const authorize = createAuthorizer(() => null);

  const statuses = Array.from(
    { length: 12 },
    () => authorize('Bearer null', 'hub')?.status,
  );

  expect(new Set(statuses)).toEqual(new Set([503]));
});
