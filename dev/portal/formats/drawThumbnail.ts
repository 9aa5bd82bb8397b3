import sharp from 'sharp';

import type { Feature } from '@/contract/features';
import { listPaths } from '@/contract/geometry';
import type { GeometryType } from '@/contract/layers';
import type { MapSymbol } from '@/contract/renderer';
import { computeOffset } from '@/domain/geodesy/groundOffsets';
import { createLocalFrame, type Enu } from '@/domain/geodesy/localFrame';
import { formatCssColor } from '@/domain/symbology/colors';
import { createSymbolResolver } from '@/domain/symbology/resolveSymbol';

import { DISTRICT_CENTER } from '../content/district';
import type { PortalLayer, PortalMap } from '../content/portalMap';
import { parseWhereClause } from '../routes/parseWhereClause';

type ThumbnailView = PortalMap['thumbnailView'];

const WIDTH_PX = 600;
const HEIGHT_PX = 400;
/** Symbols are sized for a thumbnail that is displayed at this height. */
const DISPLAY_HEIGHT_PX = 170;
const DISTRICT_RADIUS_M = 500;
const DRAWING_ORDER: GeometryType[] = ['polygon', 'polyline', 'point'];

/** One city block in metres, from the centre of an intersection, with a building at each corner. */
const BLOCK_PATTERN = `
  <rect width="100" height="100" fill="#FFFFFF"/>
  <rect x="5.5" y="5.5" width="89" height="89" rx="1.5" fill="#E9E7E1"/>
  <path d="M10 14H90M10 86H90M14 10V90M86 10V90" stroke="#D9D6CC" stroke-width="8"
    stroke-dasharray="8 4"/>`;

function drawBasemap(view: ThumbnailView): string {
  const { eastM, northM } = computeOffset(view, DISTRICT_CENTER);
  const fill = Math.hypot(eastM, northM) < DISTRICT_RADIUS_M ? 'url(#block)' : '#F1EFEA';
  return `
    <pattern id="block" x="${eastM}" y="${northM + 50}" width="100" height="100"
      patternUnits="userSpaceOnUse">${BLOCK_PATTERN}</pattern>
    <circle r="${view.heightM}" fill="${fill}"/>`;
}

function drawShape(
  parts: Enu[][],
  symbol: MapSymbol,
  type: GeometryType,
  metersPerPx: number,
): string {
  const color = formatCssColor(symbol.color);
  const outlineColor = symbol.outlineColor ? formatCssColor(symbol.outlineColor) : 'none';
  const [fill, stroke, strokeWidthPx] =
    type === 'polyline'
      ? ['none', color, symbol.sizePx]
      : [color, outlineColor, symbol.outlineWidthPx * 0.7];
  const paint = `fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidthPx * metersPerPx}"`;
  if (type === 'point') {
    const radiusM = (Math.min(symbol.sizePx, 10) * metersPerPx) / 2;
    return parts
      .flat()
      .map(({ eastM, northM }) => `<circle cx="${eastM}" cy="${northM}" r="${radiusM}" ${paint}/>`)
      .join('');
  }
  const path = parts.map(
    (part) => `M${part.map(({ eastM, northM }) => [eastM, northM]).join('L')}`,
  );
  const dashes = symbol.dashStyle === 'solid' ? 'none' : 4 * metersPerPx;
  return `<path d="${path.join('')}" ${paint} stroke-dasharray="${dashes}" fill-rule="evenodd"/>`;
}

function drawLayer(layer: PortalLayer, view: ThumbnailView): string[] {
  const frame = createLocalFrame(view);
  const resolveSymbol = createSymbolResolver(layer.renderer);
  const rangeM = view.heightM + 100;

  function drawFeature({ geometry, attributes }: Feature): string {
    const parts = listPaths(geometry).map((part) =>
      part.map(([lon, lat]) => frame.convertToEnu({ lat, lon })),
    );
    if (parts.flat().every(({ eastM, northM }) => Math.hypot(eastM, northM) > rangeM)) return '';
    const metersPerPx = view.heightM / DISPLAY_HEIGHT_PX;
    return drawShape(parts, resolveSymbol(attributes), layer.geometryType, metersPerPx);
  }

  const isShown = parseWhereClause(layer.definitionExpression ?? '1=1', layer);
  return layer.features.filter(isShown).map(drawFeature);
}

/** Draws the features in a map's `thumbnailView` as a PNG of the size that ArcGIS uses. */
export function drawThumbnail({ layers, thumbnailView: view }: PortalMap): Promise<Buffer> {
  const shapes = DRAWING_ORDER.flatMap((type) =>
    layers.filter(({ geometryType }) => geometryType === type),
  ).flatMap((layer) => drawLayer(layer, view));
  const scale = HEIGHT_PX / view.heightM;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}">
      <g transform="translate(${WIDTH_PX / 2} ${HEIGHT_PX / 2}) rotate(${-view.headingDeg})
        scale(${scale} ${-scale})">${drawBasemap(view)}${shapes.join('')}</g>
    </svg>`;
  return sharp(Buffer.from(svg.trim())).png().toBuffer();
}
