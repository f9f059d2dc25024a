import type {CapturedConditions} from '../../models/conditions';
import type {Spot} from '../../models/spot';
import type {Api} from '../api/client';
import type {Schemas} from '../api/types';

const CONDITIONS_TIMEOUT_MS = 8000;

/** Looks up the conditions at `spot` and `startAt`. Rejects with an `ApiError`. */
export async function fetchConditions(
  api: Api,
  spot: Spot,
  startAt: string,
  signal?: AbortSignal,
): Promise<CapturedConditions> {
  const {data} = await api.http.get<Schemas['ConditionsReport']>(
    '/conditions',
    {
      params: {
        lat: spot.lat,
        lon: spot.lon,
        at: startAt,
        stationId: spot.tideStationId,
      },
      timeout: CONDITIONS_TIMEOUT_MS,
      signal,
    },
  );
  return {
    ...data,
    spotId: spot.id,
    startAt,
    fetchedAt: new Date().toISOString(),
  };
}
