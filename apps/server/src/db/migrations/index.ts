import type { Kysely } from 'kysely';
import * as accounts from './001-accounts';
import * as meters from './002-meters';
import * as alerts from './003-alerts';
import * as energy from './004-energy';
import * as tariffs from './005-tariffs';
import * as tariffStamp from './006-tariff-stamp';
import * as members from './007-members';
import * as access from './008-access';
import * as history from './009-history';
import * as bills from './010-bills';
import * as health from './011-health';
import * as commissioning from './012-commissioning';
import * as imports from './013-imports';
import * as assumedZone from './014-assumed-zone';

/** In order. A released migration is never edited: a change of format is a new one. */
export const migrations: Record<string, { up(db: Kysely<unknown>): Promise<void> }> = {
  '001-accounts': accounts,
  '002-meters': meters,
  '003-alerts': alerts,
  '004-energy': energy,
  '005-tariffs': tariffs,
  '006-tariff-stamp': tariffStamp,
  '007-members': members,
  '008-access': access,
  '009-history': history,
  '010-bills': bills,
  '011-health': health,
  '012-commissioning': commissioning,
  '013-imports': imports,
  '014-assumed-zone': assumedZone,
};
