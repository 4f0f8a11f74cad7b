export const accountTexts = {
  title: 'Account',
  name: {
    label: 'Display name',
    field: 'Your name',
    none: 'Not set',
    invalid: 'Use at most {{max}} characters, on one line.',
  },
  currencyHint: 'Offered for new tariffs. Each meter keeps the currency of its own tariff.',
  password: {
    title: 'Change password',
    current: 'Current password',
    currentMissing: 'Enter your current password.',
    currentWrong: 'This is not your current password.',
    next: 'New password',
    nextHint: 'At least {{min}} characters.',
    nextInvalid: 'Use {{min}} to {{max}} characters.',
    submit: 'Save password',
    changed: 'Password changed. Your other phones have been signed out.',
  },
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    message: 'This phone forgets your data and stops showing alerts. Your meters keep recording.',
  },
  remove: {
    title: 'Delete account',
    question: 'Delete your account?',
    message:
      'Your meters, their history, tariffs and alerts are erased at once. This cannot be undone. To let someone keep a meter’s history, hand it over first.',
    confirm: 'Delete everything',
  },
  version: 'Version {{version}}',
} as const;
