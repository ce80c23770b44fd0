/** On phones, a no-break space is enough to keep an inline icon on the same line as its name. */
export const NO_WRAP_STYLE = undefined;
