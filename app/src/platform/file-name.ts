// File systems take 255 bytes, and a character has up to four.
const maxCharacters = 60;

/** Names a file after a title. Invisible marks go, since they could make its ending read as another. */
export const fileNameOf = (title: string, ending: string) =>
  `${Array.from(title.replace(/[\p{Cc}\p{Cf}]/gu, ''))
    .slice(0, maxCharacters)
    .join('')}.${ending}`;
