export const authTexts = {
  headline: 'See where your power goes',
  points: {
    live: 'Solar, grid and home, live and by phase',
    savings: 'What your panels save, to the cent',
    setup: 'Your Wi-Fi password goes only to your meter',
  },
  signIn: 'Sign in',
  signUp: 'Create an account',
  failed: 'Sign-in failed',
  refused: 'The sign-in was refused or took too long.',
  revoked: 'Your session has ended. Sign in again.',
} as const;
