/** In screen heights. It bounds the rows that a search keystroke or a scan update renders. */
export const LIST_WINDOW_SIZE = 3;
