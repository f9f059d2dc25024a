const getTint = (opacity: number): string => `rgba(8, 18, 32, ${opacity})`;

/** Behind a share card's text, which starts at about 0.3. It keeps white text legible on a white photo. */
export const cardScrim = {
  colors: [0, 0.05, 0.2, 0.5, 0.64, 0.78, 0.88].map(getTint),
  locations: [0, 0.07, 0.16, 0.3, 0.42, 0.68, 1],
};
