export const SCREEN_PADDING = 16;
export const MAX_CONTENT_WIDTH = 720;
export const MIN_TOUCH_SIZE = 48;
export const CORNER_RADIUS = 6;
export const OUTLINE_WIDTH = 2;
export const SHADOW_OFFSET = 3;
export const TILE_GAP = 8;
export const SECTION_GAP = 12;
export const TAB_BAR_HEIGHT = 58;
export const PRESSED_OPACITY = 0.55;
export const DISABLED_OPACITY = 0.4;
/** The factor that the large character size applies to dictionary content. */
export const LARGE_CONTENT_SCALE = 1.25;
/** Caps the system font scale for text in bars and tiles, which cannot grow with it. Running text has no cap. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
