/** The limits that the server applies to a test. */
export const MAX_TITLE_LENGTH = 200;
export const MAX_TIME_LIMIT_MIN = 1440;
export const MAX_QUESTION_COUNT = 1000;
export const MAX_QUESTION_LENGTH = 4000;
export const MAX_QUESTION_POINTS = 1000;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 8;
export const MAX_OPTION_LENGTH = 1000;
