/** The screen height, in points, below which layouts save vertical space. */
export const MIN_TALL_SCREEN_HEIGHT = 700;
