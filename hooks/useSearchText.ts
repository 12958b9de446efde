import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 250;

interface SearchText {
  /** Spread on a `SearchInput`. */
  inputProps: { value: string; onChangeText(text: string): void };
  /** The text to send once typing pauses; undefined when empty. */
  q: string | undefined;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_MS);
  return { inputProps: { value: text, onChangeText: setText }, q: debouncedText || undefined };
}
