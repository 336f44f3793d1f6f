import Star from 'lucide-react-native/icons/star';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import { MEDAL_COLORS } from '../../theme';

/** Returns `pointCount` points, clockwise from the top, whose radius cycles through `radii`. */
function buildRadialPoints(pointCount, radii) {
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    const radius = radii[index % radii.length];
    const point = [radius * Math.sin(angle), -radius * Math.cos(angle)];
    return point.map(coordinate => coordinate.toFixed(2)).join(' ');
  });
}

function buildPolygonPath(points) {
  return `M${points.join('L')}Z`;
}

function buildScallopPath(points) {
  return `M${[...points, points[0]].join('A9.5 9.5 0 0 1 ')}Z`;
}

/** The medal of each award metric. Outlines are centered on the origin. */
export const MEDAL_DESIGNS = {
  endorsement_count: {
    icon: ThumbsUp,
    colors: MEDAL_COLORS.violet,
    outline: buildScallopPath(buildRadialPoints(12, [31])),
  },
  five_star_count: {
    icon: Star,
    colors: MEDAL_COLORS.gold,
    outline: buildPolygonPath(buildRadialPoints(32, [36.5, 31])),
  },
  referral_count: {
    icon: Users,
    colors: MEDAL_COLORS.blue,
    outline: buildPolygonPath(buildRadialPoints(6, [36.5])),
  },
  paid_payout_count: {
    icon: Zap,
    colors: MEDAL_COLORS.green,
    outline:
      'M0 -36Q14 -28 31 -28V2Q31 27 0 38Q-31 27 -31 2V-28Q-14 -28 0 -36Z',
  },
};
