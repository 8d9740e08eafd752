import { useMemo, type PropsWithChildren } from 'react';
import { RenderHTMLConfigProvider, TRenderEngineProvider } from '@native-html/render';

import { CALLOUT_STRONG_CLASS } from '../../domain/richText/convertMarkdown';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useReadingTextStyle } from '../../hooks/useSettings';
import { FONT_FAMILY } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { FigureRenderer } from './FigureRenderer';
import { buildTagStyles } from './markdownStyles';
import { TableRenderer } from './TableRenderer';

const RENDERERS = { img: FigureRenderer, table: TableRenderer };
const FONT_FAMILIES = Object.values(FONT_FAMILY);

/** Builds the render engine once for every `MarkdownView`, since building it is slow. */
export function MarkdownProvider({ children }: PropsWithChildren) {
  const palette = usePalette();
  const textStyle = useReadingTextStyle();
  const openLink = useOpenLink();
  const styleProps = useMemo(
    () => ({
      baseStyle: { ...textStyle, color: palette.text },
      tagsStyles: buildTagStyles(palette, textStyle.fontSize),
      classesStyles: { [CALLOUT_STRONG_CLASS]: { color: palette.warning.text } },
    }),
    [palette, textStyle],
  );
  const rendererProps = useMemo(
    () => ({ a: { onPress: (_event: unknown, url: string) => openLink(url) } }),
    [openLink],
  );
  return (
    <TRenderEngineProvider {...styleProps} systemFonts={FONT_FAMILIES}>
      <RenderHTMLConfigProvider renderers={RENDERERS} renderersProps={rendererProps}>
        {children}
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}
