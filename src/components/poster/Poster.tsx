import { memo } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import type { Movie } from '../../model/movie';
import { corners, fonts, palette } from '../../theme';
import { isBundledPoster } from './bundledPath';
import { designPoster } from './design';
import { SHEET } from './shapes';
import { MARGIN, setTitle } from './titleBlock';

const MIN_WIDTH_FOR_TITLE = 120;
const APP_FILES = Platform.OS === 'android' ? 'asset:/' : '';

/** A movie's poster, half again as tall as it is wide. */
export const Poster = memo(function PosterOf({
  movie,
  width,
}: {
  movie: Movie;
  width: number;
}) {
  const { inks, layers, mirrored, titleInks } = designPoster(movie);
  const title = width >= MIN_WIDTH_FOR_TITLE ? setTitle(movie.title) : null;
  // Keeps the picture centred in what the title leaves.
  const lift = (title?.height ?? 0) / 2;
  const size = { width, height: width * 1.5 };
  return (
    <View aria-hidden style={[styles.frame, size]}>
      <Svg {...size} viewBox={`0 0 ${SHEET.width} ${SHEET.height}`}>
        <G
          transform={
            mirrored
              ? [-1, 0, 0, 1, SHEET.width, -lift]
              : [1, 0, 0, 1, 0, -lift]
          }
        >
          {layers.map(({ ink, path, lineWidth, transform }, at) => (
            <Path
              key={at}
              d={path}
              transform={transform}
              fill={lineWidth ? 'none' : inks[ink]}
              stroke={lineWidth ? inks[ink] : 'none'}
              strokeWidth={lineWidth}
            />
          ))}
        </G>
        {title && (
          <Rect
            y={title.top}
            width={SHEET.width}
            height={title.height + 1}
            fill={inks[titleInks.band]}
          />
        )}
        {title?.lines.map(({ text, baseline }) => (
          <Text
            key={baseline}
            x={MARGIN}
            y={baseline}
            fontFamily={fonts.bold}
            fontSize={title.size}
            fill={inks[titleInks.type]}
          >
            {text}
          </Text>
        ))}
      </Svg>
      {movie.posterUrl !== null && isBundledPoster(movie.posterUrl) && (
        <Image
          source={{ uri: APP_FILES + movie.posterUrl }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: corners.small,
    // Holds the edge of a dark poster on the dark page. An outline is slower to paint.
    boxSizing: 'content-box',
    margin: -1,
    borderWidth: 1,
    borderColor: palette.line,
  },
});
