import type { Handover } from '@smart-meter/core/api/sharing';
import type { MemberRole } from '@smart-meter/core/roles';

/** A used or voided code is deleted. */
export interface CodeRow {
  meterId: string;
  codeHash: string;
  expiresAt: number;
}

export interface SharingTables {
  /** One for each meter. */
  transferCodes: CodeRow & { includeCosts: 0 | 1; stayAsInstaller: 0 | 1 };
  /** One for each meter and role. */
  invites: CodeRow & { role: MemberRole };
  handovers: {
    id: string;
    meterId: string;
    giverId: string;
    receiverId: string;
    meterName: string;
    at: number;
    installerRequest: Handover['installerRequest'];
    giverDismissed: 0 | 1;
    expiresAt: number;
  };
}
