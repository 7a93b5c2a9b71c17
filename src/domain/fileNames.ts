const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;
const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|\p{Cc}]/gu;
/** The limit of APFS and ext4. A name within it is also within the API's 255 code points. */
const MAX_FILE_NAME_BYTES = 255;

/** Returns the extension with its dot, or an empty string. */
export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
}

export function replaceExtension(fileName: string, extension: string): string {
  return fileName.replace(EXTENSION_PATTERN, '') + extension;
}

function countUtf8Bytes(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  return 1 + [0x7f, 0x7ff, 0xffff].filter(limit => codePoint > limit).length;
}

/** Shortens the part before the extension. */
export function truncateFileName(fileName: string): string {
  const extension = getExtension(fileName);
  let byteCount = extension.length;
  const characters = [...replaceExtension(fileName, '')].filter(character => {
    byteCount += countUtf8Bytes(character);
    return byteCount <= MAX_FILE_NAME_BYTES;
  });
  return characters.join('') + extension;
}

/** Converts a name that another member chose into a single path segment. */
export function toPathSegment(fileName: string): string {
  return truncateFileName(
    fileName.replace(RESERVED_CHARACTER_PATTERN, '_').replace(/^\.+$/, '_'),
  );
}
