import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '@/lib/adapters';
import { cn } from '@/lib/cn';
import { LotusLogo } from './lotus-logo';

interface RemoteImageProps {
  url: string | null | undefined;
  /** Sets the size and the corners. */
  className: string;
  /** Shown while the image is missing. */
  placeholder?: ReactNode;
}

export function RemoteImage({ url, className, placeholder }: RemoteImageProps): ReactElement {
  const { apiUrl } = useAdapters();
  // Only the path is used: images survive a change of the server's address and never load from another host.
  const mediaPath = url?.match(/\/media\/[\w.-]+$/)?.[0];
  return (
    <View
      aria-hidden
      className={cn('items-center justify-center overflow-hidden bg-link-deep/30', className)}
    >
      {placeholder ?? <LotusLogo width={32} className="opacity-60" />}
      {mediaPath && (
        <Image
          source={{ uri: apiUrl + mediaPath }}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
