import type {BoardType} from '../../../models/board';

/** Paths are in inches, with the tail at x = 0 and the stringer on y = 0. */
export interface BoardDesign {
  lengthIn: number;
  outline: string;
  deckColor: string;
  /** Painted over the deck in order, and clipped to the outline. */
  decorations: {path: string; color: string}[];
  stringerColor: string | null;
}

export const MAX_BOARD_WIDTH_IN = 25;
export const RAIL_COLOR = 'rgba(43, 27, 42, 0.28)';
export const GLOSS_COLOR = 'rgba(255, 255, 255, 0.16)';

const CREAM = '#FFF3DC';
const CEDAR = '#A8683C';
const CORAL = '#F0704F';
const GOLD = '#F7B844';
const NAVY = '#24476B';
const TEAL = '#2A9D9B';

export const BOARD_DESIGNS: Record<BoardType, BoardDesign> = {
  shortboard: {
    lengthIn: 72,
    outline:
      'M0-2.2Q0-3.6 1.6-4.2C10-7.6 22-9.5 34-9.5 50-9.5 63-5.8 72 0 63 5.8 50 9.5 34 9.5 22 9.5 10 7.6 1.6 4.2Q0 3.6 0 2.2Z',
    deckColor: CREAM,
    decorations: [
      {path: 'M49-12H73V12H41Z', color: CORAL},
      {path: 'M45-12h2.2l-8 24H37Z', color: GOLD},
      {
        path: 'M3-3 14-5.4Q15.5-3 15.5-.6H3ZM3 3 14 5.4Q15.5 3 15.5.6H3Z',
        color: NAVY,
      },
    ],
    stringerColor: CEDAR,
  },
  longboard: {
    lengthIn: 110,
    outline:
      'M0-3.6C12-8.5 34-11.5 60-11.5 80-11.5 96-10.4 104-7.4 108-5.8 110-3 110 0S108 5.8 104 7.4C96 10.4 80 11.5 60 11.5 34 11.5 12 8.5 0 3.6Z',
    deckColor: GOLD,
    decorations: [
      {path: 'M0-3.4H110v6.8H0Z', color: CREAM},
      {path: 'M72-12h7v24h-7Z', color: NAVY},
      {path: 'M68.6-12h1.6v24h-1.6ZM80.8-12h1.6v24h-1.6Z', color: CORAL},
      {path: 'M0-6h2.6V6H0Z', color: CEDAR},
    ],
    stringerColor: CEDAR,
  },
  fish: {
    lengthIn: 68,
    outline:
      'M6 0C5-2.5 2.8-4.8 0-5.8 10-9.4 24-10.8 38-10.8 53-10.8 63.5-6.6 68 0 63.5 6.6 53 10.8 38 10.8 24 10.8 10 9.4 0 5.8 2.8 4.8 5 2.5 6 0Z',
    deckColor: TEAL,
    decorations: [
      {path: 'M0-12H27q-5 6 0 12t0 12H0Z', color: CREAM},
      {path: 'M0-12H23q-5 6 0 12t0 12H0Z', color: NAVY},
      {path: 'M46 0a4 4 0 1 0 8 0 4 4 0 1 0-8 0Z', color: GOLD},
    ],
    stringerColor: CREAM,
  },
  midlength: {
    lengthIn: 86,
    outline:
      'M0 0C0-2.5 3-5 9-6.8 19-9.8 32-10.8 46-10.8 62-10.8 76-8.6 83-3.8 85-2.4 86-1.2 86 0S85 2.4 83 3.8C76 8.6 62 10.8 46 10.8 32 10.8 19 9.8 9 6.8 3 5 0 2.5 0 0Z',
    deckColor: '#E98A96',
    decorations: [
      {
        path: 'M4 0C6-5 26-8.2 46-8.2S79-5 82.5 0C79 5 66 8.2 46 8.2S6 5 4 0Z',
        color: CREAM,
      },
      {path: 'M55-5.4a5.4 5.4 0 0 1 0 10.8Z', color: CORAL},
      {path: 'M52.2-5.4h1.4V5.4h-1.4ZM49.4-3.6h1.4v7.2h-1.4Z', color: TEAL},
    ],
    stringerColor: CEDAR,
  },
  gun: {
    lengthIn: 112,
    outline:
      'M0 0C14-6 38-10 62-10 84-10 101-5.6 112 0 101 5.6 84 10 62 10 38 10 14 6 0 0Z',
    deckColor: '#D6453D',
    decorations: [
      {path: 'M66-12h8l12 12-12 12h-8L78 0Z', color: CREAM},
      {path: 'M59-12h3.5l12 12-12 12H59L71 0Z', color: GOLD},
    ],
    stringerColor: CREAM,
  },
  foamie: {
    lengthIn: 96,
    outline:
      'M0-4.5Q0-7.5 4-8.4C16-10.8 32-11.6 50-11.6 66-11.6 80-11 88-8.2 93-6.5 96-3.6 96 0S93 6.5 88 8.2C80 11 66 11.6 50 11.6 32 11.6 16 10.8 4 8.4Q0 7.5 0 4.5Z',
    deckColor: '#58B4E8',
    decorations: [
      {path: 'M0-1.8H96v3.6H0Z', color: CREAM},
      {path: 'M0-5H96v1.6H0ZM0 3.4H96V5H0Z', color: GOLD},
      {path: 'M0-12H3.5V12H0Z', color: NAVY},
    ],
    stringerColor: null,
  },
  other: {
    lengthIn: 64,
    outline:
      'M0-7.6C12-10.2 26-11 38-11 50-11 59-9.4 62.4-6Q64-4 64 0T62.4 6C59 9.4 50 11 38 11 27 11 16 10.2 7 8 6 2 4-3 0-7.6Z',
    deckColor: '#8B7BD0',
    decorations: [
      {path: 'M0 12V3q8-5 16 0t16 0 16 0 16 0v9Z', color: CREAM},
      {path: 'M0 12V6q8-5 16 0t16 0 16 0 16 0v6Z', color: NAVY},
    ],
    stringerColor: null,
  },
};
