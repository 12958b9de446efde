import type { ReactElement } from 'react';
import { RemoteImage } from './remote-image';
import { Text } from './text';

/** A Vietnamese name ends with the given name, so the last two words stand for the person. */
export function getShortName(name: string): string {
  return name.split(/\s+/).slice(-2).join(' ');
}

function getInitials(name: string): string {
  return getShortName(name)
    .split(' ')
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  url,
  isLarge,
}: {
  name: string;
  url?: string | null;
  isLarge?: boolean;
}): ReactElement {
  return (
    <RemoteImage
      url={url}
      className={isLarge ? 'h-16 w-16 rounded-full' : 'h-11 w-11 rounded-full'}
      placeholder={
        <Text variant={isLarge ? 'title' : 'strong'} tone="link" maxFontSizeMultiplier={1}>
          {getInitials(name)}
        </Text>
      }
    />
  );
}
