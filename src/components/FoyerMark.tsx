import Svg, { Path } from 'react-native-svg';
import { palette } from '../theme';

const TICKET = 'M0 0h13v3h-1v3h1v3H0V6h1V3H0z';
const LETTER = 'M3 2v5h1V5h2V4H4V3h3V2z';
const HOLES = 'M9 1v1h1V1zM9 3v1h1V3zM9 5v1h1V5zM9 7v1h1V7z';

/** The ticket on the app's icon. */
export function FoyerMark() {
  return (
    <Svg aria-hidden width={78} height={54} viewBox="0 0 13 9">
      <Path
        d={TICKET + LETTER + HOLES}
        fill={palette.gold}
        fillRule="evenodd"
      />
    </Svg>
  );
}
