/** Lucide has no brand icons, so these are drawn in its style. */
import Svg, { Path } from 'react-native-svg';

function createIcon(path) {
  return function SocialIcon({ size, color }) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

const FRAME =
  'M7 2h10a5 5 0 0 1 5 5v10a5 5 0 0 1-5 5H7a5 5 0 0 1-5-5V7a5 5 0 0 1 5-5z';

export const Instagram = createIcon(
  `${FRAME}M8 12a4 4 0 1 0 8 0a4 4 0 1 0-8 0M17.5 6.5h.01`,
);
export const Facebook = createIcon(
  `${FRAME}M13 22V10a3 3 0 0 1 3-3h1M9.5 13h7`,
);
export const Linkedin = createIcon(
  `${FRAME}M7.5 11v6M7.5 7.5h.01M11.5 11v6m0-3.5a2.5 2.5 0 0 1 5 0V17`,
);
