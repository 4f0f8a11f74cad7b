import type { Handover, Person } from '@smart-meter/core/api/sharing';
import { i18n } from '@/lib/i18n';

/** Anyone can choose any name, so the address always stands beside it. */
export const personText = ({ displayName, email }: Person) =>
  displayName ? `${displayName} (${email})` : email;

export function givenText({ meterName, otherParty, installerRequest }: Handover) {
  const names = { meter: meterName, person: personText(otherParty) };
  const given = i18n.t('sharing:handover.given', names);
  if (installerRequest === 'none') return given;
  return `${given} ${i18n.t(`sharing:handover.requests.${installerRequest}`)}`;
}
