export const MAX_ABSENCE_HOURS = 12;
export const MAX_ABSENCE_NOTE_LENGTH = 200;
export const MAX_WARNING_REASON_LENGTH = 500;
export const MAX_PLAN_NAME_LENGTH = 80;
export const MAX_ROOM_SIZE = 12;
export const MAX_PLAN_COUNT = 200;
export const MAX_UPLOAD_CHANGE_COUNT = 500;
export const MAX_UPLOAD_BYTE_COUNT = 2_000_000;
