import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ErrorText } from '@/components/ui/Field';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { centered, colors, outline, radius, spacing } from '@/theme';
import { usePagePictures } from './usePagePictures';

interface Props {
  urls: readonly string[];
  onChoose: (imagePath: string) => void;
}

/** Each picture keeps its place from the start, so none moves under the finger as others arrive. */
export function OtherPictures({ urls, onChoose }: Props): ReactElement {
  const files = usePagePictures(urls);
  if (urls.every((url) => files[url] === null)) {
    return <ErrorText>{"Couldn't load the page's other pictures."}</ErrorText>;
  }
  return (
    <View style={styles.grid}>
      {urls.map((url, at) => {
        const file = files[url];
        const label = `Picture ${at + 1} of ${urls.length}`;
        return (
          <View key={url} style={styles.cell}>
            {file ? (
              <Touchable shrinks aria-label={label} onPress={() => onChoose(file)}>
                <Picture imagePath={file} name="" style={styles.frame} />
              </Touchable>
            ) : (
              <View style={[styles.frame, styles.empty]}>
                {file === undefined ? (
                  <ActivityIndicator aria-label={`Loading picture ${at + 1}`} color={colors.ink} />
                ) : (
                  <Text variant="caption" quiet>
                    Not loaded
                  </Text>
                )}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  frame: { ...outline, aspectRatio: 1, borderRadius: radius.md },
  empty: { ...centered, borderStyle: 'dashed' },
});
