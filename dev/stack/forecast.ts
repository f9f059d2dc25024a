import {rm} from 'node:fs/promises';
import path from 'node:path';
import type {Coordinates} from '../../models/geo';
import {runPython} from './backend';
import type {BackendConfig} from './backend';
import {DEV_DIRECTORY} from './paths';

export interface SampleForecastOptions {
  /** By default the forecast covers every built-in spot, which is slower. */
  location?: Coordinates;
  /** By default it reaches from two days ago to two days ahead. */
  start?: Date;
  end?: Date;
}

/** Writes a sample GRIB2 file and imports it with the operator's command. */
export async function importSampleForecast(
  config: BackendConfig,
  {location, start, end}: SampleForecastOptions = {},
): Promise<void> {
  const forecastFile = await runPython(config, [
    path.join(DEV_DIRECTORY, 'sample_forecast.py'),
    config.directory,
    ...(location ? ['--location', `${location.lat}`, `${location.lon}`] : []),
    ...(start ? ['--start', start.toISOString()] : []),
    ...(end ? ['--end', end.toISOString()] : []),
  ]);
  await runPython(config, [
    '-m',
    'glassoff.conditions.import_forecast',
    forecastFile,
  ]);
  await rm(forecastFile);
}
