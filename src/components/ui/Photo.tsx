import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface PhotoProps {
  uri: string;
  /** Empty for decoration. */
  alt: string;
  onError: () => void;
}

/** Fills its parent with a picture, shown whole. */
export function Photo({ uri, alt, onError }: PhotoProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      contentFit="contain"
      cachePolicy="memory"
      // Without this, iOS decodes all 1,200 pixels for a small cell.
      enforceEarlyResizing
      accessible={alt !== ''}
      accessibilityLabel={alt}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
