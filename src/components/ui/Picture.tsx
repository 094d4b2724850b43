import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useImageUri } from '@/hooks/library/useImageUri';
import { centered, colors } from '@/theme';
import { Photo } from './Photo';
import { placeholderBackground, Placeholder } from './Placeholder';

interface Props {
  imagePath: string | null;
  /** The name of the wish or list, from which the placeholder is drawn. */
  name: string;
  small?: boolean;
  /** For screen readers, where nothing beside the picture says what it is. */
  alt?: string;
  style: StyleProp<ViewStyle>;
}

/** Shows a picture whole, whatever its shape, or a placeholder if it has none or its file is gone. */
export function Picture({ imagePath, name, small, alt = '', style }: Props): ReactElement {
  const uri = useImageUri(imagePath);
  const [brokenUri, setBrokenUri] = useState<string>();
  const missing = uri === null || (uri !== undefined && uri === brokenUri);
  return (
    <View style={[styles.frame, style, missing && placeholderBackground(name)]}>
      {missing && <Placeholder name={name} small={small} />}
      {!missing && uri !== undefined && (
        <Photo uri={uri} alt={alt} onError={() => setBrokenUri(uri)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...centered, overflow: 'hidden', backgroundColor: colors.photo },
});
