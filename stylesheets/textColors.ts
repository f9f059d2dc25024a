/** The colors of text on a photo. An edit stores the value, not the name. */
export const textColors = {
  white: '#FFFFFF',
  black: '#141414',
  coral: '#FF6B57',
  yellow: '#FFC65C',
  mint: '#4FDCC8',
  blue: '#6EC6F0',
} as const;
