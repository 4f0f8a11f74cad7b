export const authTexts = {
  headline: 'See where your power goes',
  points: {
    live: 'Solar, grid and load, live and by phase',
    savings: 'What your panels save, to the cent',
    setup: 'Your Wi-Fi password goes only to your meter',
  },
  signIn: 'Sign in',
  signUp: 'Create an account',
  failed: 'Sign-in failed',
  refused: 'The sign-in was refused or took too long.',
  deletion: {
    done: 'Your account and all of its data were deleted.',
    unconfirmed: 'You are signed out. The server has not confirmed that your account was deleted.',
  },
  revoked: 'Your session has ended. Sign in again.',
} as const;
