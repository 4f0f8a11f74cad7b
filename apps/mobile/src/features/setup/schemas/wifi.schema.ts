import { networkNameProblem, passwordProblem, ssidFromName } from '@smart-meter/provisioning/wifi';
import * as z from 'zod';
import { i18n } from '@/lib/i18n';
import type { NetworkChoice } from '../machine/state';

/** Turns the form into credentials, exactly as typed: nothing is trimmed or cut short. */
export function wifiFormSchema(choice: NetworkChoice) {
  const isTyped = choice === 'other';
  const mayBeOpen = isTyped || choice.security === 'open';
  return z
    .object({
      name: z.string().superRefine((name, context) => {
        const problem = isTyped && networkNameProblem(name);
        if (problem) context.addIssue(i18n.t(`setup:password.${problem}`));
      }),
      password: z.string().superRefine((password, context) => {
        const problem = !(mayBeOpen && password === '') && passwordProblem(password);
        if (problem) context.addIssue(i18n.t(`setup:password.${problem}`));
      }),
    })
    .transform(({ name, password }) => ({
      ssid: isTyped ? ssidFromName(name) : choice.ssid,
      password,
    }));
}
