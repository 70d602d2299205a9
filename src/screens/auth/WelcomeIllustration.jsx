import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useStyles} from '../../hooks/useStyles';

const MAIN_STREETS =
  'M-120 230h600M-120 150h600M-120 -10h600M60 -120v600M180 -120v600M300 -120v600';
const SIDE_STREETS =
  'M-120 70h600M-120 310h600M0 -120v600M120 -120v600M240 -120v600M360 -120v600';
const VISITED_STOPS = [
  {x: 180, y: 230},
  {x: 180, y: 150},
];

/** A day's route on a street map: its start, two finished visits and the next client. */
export function WelcomeIllustration() {
  const {colors, tones} = useAppTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.frame}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="20 64 340 208"
        style={StyleSheet.absoluteFill}>
        <G
          transform="rotate(-8 180 160)"
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round">
          <Rect
            x={60}
            y={70}
            width={120}
            height={80}
            fill={tones.success.chart}
            opacity={0.22}
          />
          <Rect
            x={240}
            y={230}
            width={120}
            height={80}
            fill={tones.success.chart}
            opacity={0.22}
          />
          <Path d={SIDE_STREETS} stroke={colors.card} strokeWidth={5} />
          <Path d={MAIN_STREETS} stroke={colors.card} strokeWidth={14} />
          <Path d="M60 230h120v-80h50" stroke={colors.link} strokeWidth={6} />
          <Path
            d="M230 150h70"
            stroke={colors.link}
            strokeWidth={5}
            strokeDasharray="0.1 11"
          />
          <Circle
            cx={60}
            cy={230}
            r={9}
            fill={colors.card}
            stroke={colors.link}
            strokeWidth={5}
          />
          {VISITED_STOPS.map(({x, y}) => (
            <G key={y} stroke={colors.onPrimary} strokeWidth={3}>
              <Circle cx={x} cy={y} r={16} fill={tones.success.fill} />
              <Path d={`M${x - 6} ${y}l4 5 8-8`} />
            </G>
          ))}
          <Circle cx={234} cy={150} r={26} fill={colors.link} opacity={0.18} />
          <Circle
            cx={234}
            cy={150}
            r={10}
            fill={colors.primary}
            stroke={colors.onPrimary}
            strokeWidth={4}
          />
          <G transform="rotate(8 300 150)">
            <Path
              d="M300 150c-14-15-21-25-21-35a21 21 0 0 1 42 0c0 10-7 20-21 35z"
              fill={tones.accent.fill}
              stroke={colors.onPrimary}
              strokeWidth={3}
            />
            <Circle cx={300} cy={115} r={7} fill={colors.onPrimary} />
          </G>
        </G>
      </Svg>
    </View>
  );
}

const createStyles = ({radii, tones}) =>
  StyleSheet.create({
    frame: {
      flexGrow: 1,
      minHeight: 140,
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: tones.info.background,
    },
  });
