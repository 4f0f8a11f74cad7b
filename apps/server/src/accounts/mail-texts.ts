import type { LinkPurpose } from './tables';

const paragraphs = (...texts: string[]) => `${texts.join('\n\n')}\n`;

/** No text that a visitor typed goes into these, since a visitor chooses who gets them. */
export const LINK_MAILS: Record<LinkPurpose, (link: string) => { subject: string; text: string }> =
  {
    verify: (link) => ({
      subject: 'Verify your email address',
      text: paragraphs(
        'To verify this address for your Smart Meter account, open this link within 24 hours:',
        link,
        'If you made no such account, ignore this mail.',
      ),
    }),
    change: (link) => ({
      subject: 'Confirm your new email address',
      text: paragraphs(
        'To sign in to Smart Meter with this address from now on, open this link within 24 hours:',
        link,
        'If you did not ask for this, ignore this mail.',
      ),
    }),
    reset: (link) => ({
      subject: 'Reset your password',
      text: paragraphs(
        'To choose a new password for your Smart Meter account, open this link within an hour:',
        link,
        'If you did not ask for this, ignore this mail. Your password stays as it is.',
      ),
    }),
  };

export const addressChangedMail = (newEmail: string) => ({
  subject: 'Your email address was changed',
  text: paragraphs(
    `Your Smart Meter account now signs in as ${newEmail}, and its mail goes there.`,
    'If this was not you, contact the support team of your meter’s maker.',
  ),
});
