import type Star from 'lucide-react-native/icons/star';
import { palette, sizes, type Tone } from '../theme';

/** Any icon from `lucide-react-native/icons/`. */
export type IconShape = typeof Star;

export function Icon({
  shape: Shape,
  tone = 'text',
  size = sizes.icon,
}: {
  shape: IconShape;
  tone?: Tone;
  size?: number;
}) {
  return <Shape aria-hidden color={palette[tone]} size={size} />;
}
