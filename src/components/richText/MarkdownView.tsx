import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { RenderHTMLSource } from '@native-html/render';

import { convertMarkdownToHtml } from '../../domain/richText/convertMarkdown';
import { BLOCK_MARGIN } from './markdownStyles';

export const MarkdownView = memo(function MarkdownView({ text }: { text: string }) {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <RenderHTMLSource source={{ html: convertMarkdownToHtml(text) }} contentWidth={width} />
    </View>
  );
});

const styles = StyleSheet.create({
  // Cancels the outer margins of the first and last blocks.
  container: { marginVertical: -BLOCK_MARGIN },
});
