function removeCredentialsAndFragment(url: string): string {
  return url.replace(/#.*/, '').replace(/^(\w+:\/\/)[^/?]*@/, '$1');
}

/** The events of one load do not all keep its URL's credentials and fragment. */
export function isSameResource(firstUrl: string, secondUrl: string): boolean {
  return (
    removeCredentialsAndFragment(firstUrl) ===
    removeCredentialsAndFragment(secondUrl)
  );
}
