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

/**
 * The server's side wins a tie: before and after a restore, it can give one name
 * two different suffixes with the same timestamp.
 */
export function mergePulledSpot(
  stored: CustomSpotRecord,
  pulled: CustomSpotRecord,
): CustomSpotRecord {
  const merged = mergeRegisters(SPOT_REGISTERS, pulled, stored);
  // The server derives the station, so it is valid only for the server's location.
  const hasPulledLocation =
    merged.lat === pulled.lat && merged.lon === pulled.lon;
  return hasPulledLocation ? merged : {...merged, tideStationId: null};
}

/** Custom spot names are unique by this key. */
export function getSpotNameKey(name: string): string {
  return name.trim().toLowerCase();
}
