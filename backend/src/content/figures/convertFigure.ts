import { MAX_FIGURE_BYTES, type FigureChunk } from '@certame/contract';
import sharp from 'sharp';

const MAX_WIDTH = 1_200;
const MAX_HEIGHT = 2_400;
/** Twice the default, so that an SVG stays sharp on a high-density screen. */
const VECTOR_DENSITY_DPI = 144;
const WEBP_QUALITIES = [85, 70, 50];
const DATA_URI_PREFIX = 'data:image/webp;base64,';

function buildFigure(webp: Buffer, { width, height }: { width: number; height: number }) {
  return { width, height, dataUri: DATA_URI_PREFIX + webp.toString('base64') };
}

export function getFigureBytes(figure: FigureChunk): Buffer {
  return Buffer.from(figure.dataUri.slice(DATA_URI_PREFIX.length), 'base64');
}

/** Converts an image to WebP on white, so that dark lines stay visible in the dark theme. */
export async function convertFigure(image: Buffer): Promise<FigureChunk> {
  const metadata = await sharp(image).metadata();
  // Encoding an exported figure again would lose quality and change its hash.
  const isAlreadyConverted =
    metadata.format === 'webp' &&
    !(metadata.hasAlpha || metadata.exif || metadata.delay) &&
    metadata.width <= MAX_WIDTH &&
    metadata.height <= MAX_HEIGHT &&
    image.length <= MAX_FIGURE_BYTES;
  if (isAlreadyConverted) return buildFigure(image, metadata);

  const resizedImage = sharp(image, { autoOrient: true, density: VECTOR_DENSITY_DPI })
    .flatten({ background: 'white' })
    .resize(MAX_WIDTH, MAX_HEIGHT, { fit: 'inside', withoutEnlargement: true });
  for (const quality of WEBP_QUALITIES) {
    const { data, info } = await resizedImage
      .webp({ quality })
      .toBuffer({ resolveWithObject: true });
    if (data.length <= MAX_FIGURE_BYTES) return buildFigure(data, info);
  }
  throw new Error(`it exceeds ${MAX_FIGURE_BYTES} bytes after conversion; crop or simplify it`);
}
