/**
 * Apple and Google send a sign-in's result to the server, which hands it on to the app. The part
 * of `state` before its first dot picks one of these; a request can never name an address.
 */
export const RETURN_ADDRESSES = {
  app: 'dailywisdom://signed-in',
  web: '/signed-in',
} as const;
