import Svg, { Circle, Rect } from 'react-native-svg';
import type { Movie } from '../../lib/model';
import { hashOf } from '../../lib/random';

/** A movie's poster, half again as tall as it is wide. */
export function Poster({ movie, width }: { movie: Movie; width: number }) {
  const hue = hashOf(movie.id) % 360;
  return (
    <Svg aria-hidden width={width} height={width * 1.5} viewBox="0 0 40 60">
      <Rect width={40} height={60} rx={3} fill={`hsl(${hue}, 45%, 22%)`} />
      <Circle cx={20} cy={26} r={11} fill={`hsl(${hue}, 70%, 60%)`} />
    </Svg>
  );
}
