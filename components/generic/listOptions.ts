/** By default FlashList keeps the first visible row in position, which hides a new first row. */
export const NO_SCROLL_ANCHORING = {disabled: true};
