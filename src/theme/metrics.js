export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { card: 16, control: 12, badge: 8, round: 999 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
export const MAX_FORM_WIDTH = 520;
// Above this text size, elements that stand side by side are stacked or stop growing.
export const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;
