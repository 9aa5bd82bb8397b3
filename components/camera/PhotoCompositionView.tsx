import type { ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { PHOTO_JPEG_TARGET } from '@/domain/reports/reportLimits';
import { useServices } from '@/hooks/useAppScope';

import { PhotoLabels } from './PhotoLabels';
import type { PhotoComposition } from './usePhotoComposer';

/** In pixels of the photo. A line of 62 characters fits across a portrait photo. */
const STAMP_FONT_SIZE_PX = 38;

interface StampTextProps {
  lines: string[];
  color: 'warning' | 'on-overlay';
  fontSize: number;
}

function StampText({ lines, color, fontSize }: StampTextProps): ReactElement[] {
  const style = { fontSize, lineHeight: fontSize * 1.4 };
  return lines.map((line) => (
    <Text key={line} variant="monoBold" color={color} allowFontScaling={false} style={style}>
      {line}
    </Text>
  ));
}

/**
 * The view that becomes the JPEG. It is laid out so that one device pixel is one pixel of the
 * photo, whatever the screen's size. The caller covers it with an opaque view.
 */
export function PhotoCompositionView({
  imageUris,
  labels,
  viewSize,
  stamp,
  viewRef,
  onImageLoad,
  onImageError,
}: PhotoComposition): ReactElement {
  const { ImageLayer } = useServices().photos;
  const longSide = PHOTO_JPEG_TARGET.longSidePx / PixelRatio.get();
  const fontSize = STAMP_FONT_SIZE_PX / PixelRatio.get();
  const aspectRatio = viewSize.widthPx / viewSize.heightPx;
  const size = {
    width: PixelRatio.roundToNearestPixel(longSide * Math.min(1, aspectRatio)),
    height: PixelRatio.roundToNearestPixel(longSide / Math.max(1, aspectRatio)),
  };
  return (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      className="absolute justify-end bg-viewfinder"
      style={size}
    >
      {imageUris.map((uri) => (
        <ImageLayer key={uri} uri={uri} onLoad={() => onImageLoad(uri)} onError={onImageError} />
      ))}
      <PhotoLabels labels={labels} viewSize={viewSize} photoWidthPx={size.width} />
      <View
        className="bg-overlay"
        style={{ paddingHorizontal: fontSize, paddingVertical: fontSize / 2 }}
      >
        <StampText lines={stamp.lines} color="on-overlay" fontSize={fontSize} />
        <StampText lines={stamp.warnings} color="warning" fontSize={fontSize} />
      </View>
    </View>
  );
}
