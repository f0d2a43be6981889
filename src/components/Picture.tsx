import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

interface PictureProps extends Pick<ImageProps, 'style' | 'contentFit' | 'contentPosition' | 'tintColor'> {
  source: number;
  /** Shorthand for a square style. */
  size?: number;
}

/** A bundled decorative image. It is not downscaled, because a game's stage enlarges it after layout. */
export function Picture({ size, style, contentFit = 'contain', ...props }: PictureProps): ReactNode {
  const sizeStyle = size !== undefined && { width: size, height: size };
  return (
    <Image
      accessibilityLabel=""
      draggable={false}
      allowDownscaling={false}
      contentFit={contentFit}
      style={[sizeStyle, style]}
      {...props}
    />
  );
}
