import { maybeCompleteAuthSession } from 'expo-web-browser';

/** True in the sign-in popup, which hands its result to the opener and must not start the app. */
export const finishSignInPopup = () =>
  new URLSearchParams(window.location.search).has('state') &&
  maybeCompleteAuthSession().type === 'success';
