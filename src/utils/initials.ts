/** `NA` for "Network Admin", `IT` for "IT Operations" and `OP` for "Ops". */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name
    .normalize('NFC')
    .trim()
    .split(/\s+/);
  const lastWord = otherWords.at(-1);
  const isAcronym = /^[A-Z]{2}$/.test(firstWord);
  const letters =
    lastWord && !isAcronym
      ? [Array.from(firstWord)[0], Array.from(lastWord)[0]]
      : Array.from(firstWord).slice(0, 2);
  return letters.join('').toUpperCase();
}
