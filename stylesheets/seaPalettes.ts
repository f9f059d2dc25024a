export interface SeaPalette {
  sky: [string, string];
  sea: [string, string];
  sun: string;
  headland: string;
  foam: string;
  /** Height of the sun above the horizon, in sun radii. */
  sunElevation: number;
  isSkyDark: boolean;
}

export const seaPalettes = {
  dawn: {
    sky: ['#EE7C8E', '#FFCB9A'],
    sea: ['#4A7C97', '#1A2E4F'],
    sun: '#FFF1C9',
    headland: '#5B5668',
    foam: '#FFFFFF',
    sunElevation: 0.5,
    isSkyDark: false,
  },
  morning: {
    sky: ['#F7A98F', '#FFE3B0'],
    sea: ['#3F8F9F', '#143F56'],
    sun: '#FFF6D6',
    headland: '#66777A',
    foam: '#FFFFFF',
    sunElevation: 0.8,
    isSkyDark: false,
  },
  midday: {
    sky: ['#56B1EE', '#CFEFFC'],
    sea: ['#1FB0C4', '#075783'],
    sun: '#FFFFFF',
    headland: '#3F8296',
    foam: '#FFFFFF',
    sunElevation: 2.3,
    isSkyDark: false,
  },
  afternoon: {
    sky: ['#5AA7D8', '#FBEBC8'],
    sea: ['#27BDB4', '#0B6478'],
    sun: '#FFF8DC',
    headland: '#4B8580',
    foam: '#FFFFFF',
    sunElevation: 1.7,
    isSkyDark: false,
  },
  sunset: {
    sky: ['#55306E', '#F98B62'],
    sea: ['#5A4C86', '#1F1B40'],
    sun: '#FFE0A0',
    headland: '#5F3F58',
    foam: '#FFE9E0',
    sunElevation: 0.6,
    isSkyDark: true,
  },
  night: {
    sky: ['#0B1533', '#34477A'],
    sea: ['#22406A', '#08142B'],
    sun: '#EEF2FF',
    headland: '#111C38',
    foam: '#C9D8F5',
    sunElevation: 2.4,
    isSkyDark: true,
  },
} satisfies Record<string, SeaPalette>;

/** Selects the illustration colors for a local `hour` from 0 to 23. */
export function getSeaPalette(hour: number): SeaPalette {
  if (hour < 4 || hour >= 21) {
    return seaPalettes.night;
  }
  if (hour < 7) {
    return seaPalettes.dawn;
  }
  if (hour < 10) {
    return seaPalettes.morning;
  }
  if (hour < 14) {
    return seaPalettes.midday;
  }
  return hour < 17 ? seaPalettes.afternoon : seaPalettes.sunset;
}
