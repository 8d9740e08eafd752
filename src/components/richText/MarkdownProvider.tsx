import { useMemo, type PropsWithChildren } from 'react';
import { RenderHTMLConfigProvider, TRenderEngineProvider } from '@native-html/render';

import { useOpenLink } from '../../hooks/useOpenLink';
import { useReadingTextStyle } from '../../hooks/useSettings';
import { FONT_FAMILY } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { FigureRenderer } from './FigureRenderer';
import { useTagStyles } from './markdownStyles';
import { TableRenderer } from './TableRenderer';

const RENDERERS = { img: FigureRenderer, table: TableRenderer };
const FONT_FAMILIES = Object.values(FONT_FAMILY);

/** Builds the render engine once for every `MarkdownView`, since building it is slow. */
export function MarkdownProvider({ children }: PropsWithChildren) {
  const color = usePalette().text;
  const textStyle = useReadingTextStyle();
  const tagStyles = useTagStyles();
  const openLink = useOpenLink();
  const baseStyle = useMemo(() => ({ ...textStyle, color }), [textStyle, color]);
  const rendererProps = useMemo(
    () => ({ a: { onPress: (_event: unknown, url: string) => openLink(url) } }),
    [openLink],
  );
  return (
    <TRenderEngineProvider baseStyle={baseStyle} tagsStyles={tagStyles} systemFonts={FONT_FAMILIES}>
      <RenderHTMLConfigProvider renderers={RENDERERS} renderersProps={rendererProps}>
        {children}
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}
