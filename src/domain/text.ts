/** Returns the form in which search compares text: NFC and lower case. Accents count. */
export function foldText(text: string): string {
  // Lower-casing picks the final sigma by position, which would break a prefix match.
  return text.normalize('NFC').toLowerCase().replaceAll('ς', 'σ');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
