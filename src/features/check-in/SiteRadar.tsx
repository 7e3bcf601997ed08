import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Text as SvgText } from 'react-native-svg';
import { colors, fonts, radii, typography } from '@/constants/theme';
import type { Coordinates } from '@/device/location';
import { getBearing, getDistanceM, isOnSite, SITE_RADIUS_M } from './distance';

const OUTER_RING_RADIUS = 140;
const SITE_RING_RADIUS = 98;
const MARKER_HALO_RADIUS = 15;
const FULL_SIZE = 2 * (OUTER_RING_RADIUS + MARKER_HALO_RADIUS);
// The header, the reading and the footer; the drawing takes the height that they leave.
const RESERVED_HEIGHT = 410;
const MIN_SIZE = 150;
const LABEL_GAP = 9;
const CAP_HEIGHT_EM = 0.7;
const PULSE_DURATION_MS = 1600;

/** To scale within the site; beyond it the marker approaches the outer ring without reaching it. */
function getMarkerRadius(distanceM: number): number {
  if (isOnSite(distanceM)) return (SITE_RING_RADIUS * distanceM) / SITE_RADIUS_M;
  return OUTER_RING_RADIUS - ((OUTER_RING_RADIUS - SITE_RING_RADIUS) * SITE_RADIUS_M) / distanceM;
}

function PositionMarker({ site, position }: Record<'site' | 'position', Coordinates>): ReactNode {
  const radius = getMarkerRadius(getDistanceM(position, site));
  const bearing = getBearing(site, position);
  const center = { cx: radius * Math.sin(bearing), cy: -radius * Math.cos(bearing) };
  return (
    <>
      <Circle {...center} r={MARKER_HALO_RADIUS} fill={colors.accent} opacity={0.25} />
      <Circle {...center} r={7} fill={colors.accent} />
    </>
  );
}

function SearchPulse(): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: progress.get() }],
  }));
  return <Animated.View style={[styles.pulse, pulseStyle]} />;
}

interface SiteRadarProps {
  site: Coordinates;
  position: Coordinates | undefined;
  isSearching: boolean;
}

/** Draws the phone's position against the check-in radius, with north at the top. */
export function SiteRadar({ site, position, isSearching }: SiteRadarProps): ReactNode {
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const size = Math.min(FULL_SIZE, Math.max(MIN_SIZE, availableHeight));
  const isActive = isSearching || position !== undefined;
  const labelSize = (typography.overline.fontSize * FULL_SIZE) / size;
  // The radius label takes the side opposite the marker, which would cover it.
  const isNorthOfSite = position !== undefined && position.lat > site.lat;
  const SiteIcon = isActive ? MapPin : MapPinOff;
  return (
    <View aria-hidden style={[styles.radar, { width: size, height: size }]}>
      {isSearching && <SearchPulse />}
      <Svg
        width={size}
        height={size}
        viewBox={`${-FULL_SIZE / 2} ${-FULL_SIZE / 2} ${FULL_SIZE} ${FULL_SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        <Circle r={OUTER_RING_RADIUS} fill="none" stroke={colors.border} />
        <Circle
          r={SITE_RING_RADIUS}
          fill={isActive ? colors.success : colors.textMuted}
          fillOpacity={0.07}
          stroke={isActive ? colors.success : colors.ornament}
          strokeDasharray="3 5"
        />
        <Circle r={SITE_RING_RADIUS / 2} fill="none" stroke={colors.border} />
        <SvgText
          y={
            isNorthOfSite
              ? SITE_RING_RADIUS + LABEL_GAP + labelSize * CAP_HEIGHT_EM
              : -SITE_RING_RADIUS - LABEL_GAP
          }
          textAnchor="middle"
          fill={colors.textMuted}
          fontFamily={fonts.mono}
          fontSize={labelSize}
          letterSpacing={1.4}
        >
          {`${SITE_RADIUS_M} M`}
        </SvgText>
        {position && <PositionMarker site={site} position={position} />}
      </Svg>
      <View>
        <SiteIcon size={26} color={isActive ? colors.textPrimary : colors.textMuted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  radar: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  pulse: {
    position: 'absolute',
    inset: MARKER_HALO_RADIUS,
    borderRadius: radii.round,
    backgroundColor: colors.successTint,
  },
});
