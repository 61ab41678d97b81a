import type Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { palette, sizes, type Tone } from '../theme';

/** Any icon from `lucide-react-native/icons/`. */
export type IconShape = typeof Star;

export const Icon = memo(function IconOf({
  shape: Shape,
  tone = 'text',
  size = sizes.icon,
}: {
  shape: IconShape;
  tone?: Tone;
  size?: number;
}) {
  return <Shape aria-hidden color={palette[tone]} size={size} />;
});
