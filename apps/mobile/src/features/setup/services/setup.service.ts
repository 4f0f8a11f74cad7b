import type { AddedMeter, Claim } from '@smart-meter/core/api/meters';
import { forgetMeter, rememberMeter } from '@/features/meters/services/meterCache';
import { metersService } from '@/features/meters/services/meters.service';
import { hasCode, hasStatus, RequestFailure } from '@/lib/failure';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';
import { phoneTimeZone } from '@/lib/timeZones';
import { ServerFailure, type SetupServer } from '../machine/ports';

function rethrow(error: unknown): never {
  if (!(error instanceof RequestFailure)) throw error;
  if (hasCode(error, 'meter_owned')) throw new ServerFailure('owned');
  if (hasCode(error, 'meter_reserved')) throw new ServerFailure('reserved');
  if (hasCode(error, 'invalid_proof')) throw new ServerFailure('bad_proof');
  if (error.status === undefined) throw new ServerFailure('no_network');
  const mayPass = error.status === 429 || error.status >= 500;
  throw new ServerFailure(mayPass ? 'server_down' : 'refused');
}

export const setupService: SetupServer = {
  async nonceFor(serial) {
    const { data } = await http.post<Claim>(routes.claims, { serial }).catch(rethrow);
    return data.nonce;
  },

  async addMeter(claim) {
    const { data } = await http
      .post<AddedMeter>(routes.meters, { ...claim, timezone: phoneTimeZone() })
      .catch(rethrow);
    const { grant, ...meter } = data;
    rememberMeter(meter);
    return { meter, grant };
  },

  async findMeter(meterId) {
    const meter = await metersService
      .get(meterId)
      .catch((error: unknown) => (hasStatus(error, 404) ? undefined : rethrow(error)));
    if (meter) rememberMeter(meter);
    else forgetMeter(meterId);
    return meter;
  },

  async dropReservation(meterId) {
    if ((await setupService.findMeter(meterId))?.state !== 'provisioning') return;
    await metersService.remove(meterId).catch(rethrow);
    forgetMeter(meterId);
  },
};
