/**
 * The style of the text in a row with `flexWrap`. It has no `flexShrink`: Yoga gives the only
 * child that both grows and shrinks a basis of 0, so on a phone the row would never wrap.
 */
export const wrappingRowText = {flexGrow: 1, maxWidth: '100%'} as const;
