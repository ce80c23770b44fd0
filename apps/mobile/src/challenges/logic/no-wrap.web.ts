/** Browsers break a line after an inline view, even before a no-break space. */
export const NO_WRAP_STYLE = { whiteSpace: 'nowrap' };
