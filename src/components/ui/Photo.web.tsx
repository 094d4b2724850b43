import type { CSSProperties, ReactElement } from 'react';
import type { PhotoProps } from './Photo';

const FILLING: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};

// In a browser, expo-image draws each picture three times over, which a fast scroll cannot afford.
// The key keeps a reused cell from showing its last picture while the next is decoded.
export function Photo({ uri, alt, onError }: PhotoProps): ReactElement {
  return (
    <img
      key={uri}
      src={uri}
      alt={alt}
      decoding="async"
      draggable={false}
      onError={onError}
      style={FILLING}
    />
  );
}
