/** The form in which text is searched: lower case, single spaces, no accents, and đ and ð as d. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đð]/g, 'd')
    .replace(/\s+/g, ' ')
    .trim();
}

export function splitSearchWords(query: string): string[] {
  return foldText(query).split(' ').filter(Boolean);
}

export function matchesSearch(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return splitSearchWords(query).every((word) => foldedText.includes(word));
}
