/** On a phone the system's browser returns the result by itself. */
export const finishSignInPopup = () => false;
