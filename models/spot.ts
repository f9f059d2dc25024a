import type {Coordinates} from './geo';
import {createFieldRegisters, mergeRegisters} from './merge';
import type {Registers, SyncedRecord} from './merge';

export interface SpotValues extends Coordinates {
  name: string;
}

export interface Spot extends SpotValues {
  id: string;
  timeZone: string;
  tideStationId: string | null;
  builtIn: boolean;
  /** Empty for a custom spot. */
  aliases: string[];
  /** Null for a custom spot. */
  region: string | null;
  /** ISO 3166-1 alpha-2; null for a custom spot. */
  countryCode: string | null;
}

export interface CustomSpotRecord extends SpotValues, SyncedRecord {
  timeZone: string;
  tideStationId: string | null;
  deleted: boolean;
}

export const SPOT_REGISTERS: Registers<CustomSpotRecord> = {
  location: ['lat', 'lon', 'timeZone'],
  ...createFieldRegisters(['name', 'deleted']),
};

export function mergeSpots(
  stored: CustomSpotRecord,
  incoming: CustomSpotRecord,
): CustomSpotRecord {
  const merged = mergeRegisters(SPOT_REGISTERS, stored, incoming);
  // The server derives the station, so it is valid only for the server's location.
  const hasIncomingLocation =
    merged.lat === incoming.lat && merged.lon === incoming.lon;
  return hasIncomingLocation
    ? {...merged, tideStationId: incoming.tideStationId}
    : merged;
}

/** Custom spot names are unique by this key. */
export function getSpotNameKey(name: string): string {
  return name.trim().toLowerCase();
}
