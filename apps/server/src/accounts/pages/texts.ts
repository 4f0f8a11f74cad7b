import { PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from '@smart-meter/core/api/account';

export const TEXTS = {
  product: 'Smart Meter',
  'sign-in': {
    title: 'Welcome back',
    lead: 'Sign in to see your meters.',
    submit: 'Sign in',
    passwordHint: '',
    otherQuestion: 'New here?',
    otherLink: 'Create an account',
    footnote: 'Forgot your password? The support team of your meter’s maker can reset it.',
  },
  'sign-up': {
    title: 'Create your account',
    lead: 'One account for all your meters.',
    submit: 'Create account',
    passwordHint: `${PASSWORD_MIN_LENGTH} characters or more. A few words work well.`,
    otherQuestion: 'Have an account?',
    otherLink: 'Sign in',
    footnote: '',
  },
  email: 'Email',
  password: 'Password',
  show: 'Show',
  hide: 'Hide',
  badEmail: 'Enter an email address, such as name@example.com.',
  emailTaken: 'This email already has an account. Sign in instead.',
  noPassword: 'Enter your password.',
  badPassword: `Use ${PASSWORD_MIN_LENGTH} to ${PASSWORD_MAX_LENGTH} characters.`,
  staleForm: 'This page had expired. Allow cookies for this site, and try again.',
  cannotStart: 'Sign-in cannot start',
  startAgain: 'Close this page and start again from the app.',
} as const;
