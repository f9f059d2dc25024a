interface DataCredit {
  subject:
    | 'tideStations'
    | 'tideConstants'
    | 'norwegianTides'
    | 'usTides'
    | 'forecast'
    | 'spots';
  /** Worded as the source asks, so it is not translated. */
  citation: string;
  url: string;
}

/** The attribution of docs/conditions.md. */
export const DATA_CREDITS: DataCredit[] = [
  {
    subject: 'tideStations',
    citation:
      'Neaps tide database, with modifications to its source data, reduced for Glassoff.',
    url: 'https://github.com/openwatersio/tide-database#modifications-to-source-data',
  },
  {
    subject: 'tideConstants',
    citation:
      'Hart-Davis, M., Dettmering, D., Seitz, F. (2025), TICON-4: TIdal CONstants based on GESLA-4 sea-level records, SEANOE. CC BY 4.0.',
    url: 'https://doi.org/10.17882/109129',
  },
  {
    subject: 'norwegianTides',
    citation:
      'Kartverket / Norwegian Mapping Authority, Hydrographic Service. CC BY 4.0.',
    url: 'https://www.kartverket.no/en/api-and-data/terms-of-use',
  },
  {
    subject: 'usTides',
    citation: 'NOAA CO-OPS. Public domain.',
    url: 'https://tidesandcurrents.noaa.gov',
  },
  {
    subject: 'forecast',
    citation: 'NOAA GFS-Wave and GFS. Public domain.',
    url: 'https://www.ncep.noaa.gov',
  },
  {
    subject: 'spots',
    citation:
      'A model-written list with approximate coordinates, checked in part against GeoNames. CC BY 4.0.',
    url: 'https://www.geonames.org',
  },
];

export const CC_BY_URL = 'https://creativecommons.org/licenses/by/4.0/';
