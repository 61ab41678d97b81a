import Svg, { Path } from 'react-native-svg';
import { palette } from '../theme';

/** The app's icon. */
export function FoyerMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 7 7">
      <Path d="M1 0h5v1H2v2h3v1H2v3H1z" fill={palette.gold} />
    </Svg>
  );
}
