import { useState } from 'react';

/** Returns `error` only while `input` is what it was when the error arrived, so a new choice clears the message. */
export function useErrorOfInput(error: Error | null, input: unknown): Error | null {
  const serializedInput = JSON.stringify(input);
  const [failure, setFailure] = useState({ error, serializedInput });
  if (failure.error !== error) setFailure({ error, serializedInput });
  return failure.serializedInput === serializedInput ? error : null;
}
