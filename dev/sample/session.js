// The sign-in needs both the cookie and web storage, as many dashboards do.
const SESSION_COOKIE = 'sample_session';
const USER_NAME_KEY = 'sample.userName';

export function getUserName() {
  const hasSession = document.cookie.includes(`${SESSION_COOKIE}=active`);
  return hasSession ? localStorage.getItem(USER_NAME_KEY) : null;
}

export function signIn(userName) {
  document.cookie = `${SESSION_COOKIE}=active; path=/; max-age=31536000`;
  localStorage.setItem(USER_NAME_KEY, userName);
}

export function signOut() {
  document.cookie = `${SESSION_COOKIE}=; path=/; max-age=0`;
  localStorage.removeItem(USER_NAME_KEY);
}
