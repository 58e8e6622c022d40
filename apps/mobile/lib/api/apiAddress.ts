/** Set when the app is built. A release build sends tokens over https only. */
export function apiAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '') ?? '';
  if (!(__DEV__ ? /^https?:\/\// : /^https:\/\//).test(address)) {
    throw new Error('Build the app with EXPO_PUBLIC_API_URL set to the API’s https address.');
  }
  return address;
}
