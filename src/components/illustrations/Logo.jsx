import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useAppTheme} from '../../hooks/useAppTheme';

/** A route that winds from its start to a map pin. */
export function Logo({size = 72}) {
  const {t} = useTranslation();
  const {primary, onPrimary} = useAppTheme().colors;
  return (
    <View accessible role="img" aria-label={t('appName')}>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={20} fill={primary} />
        <Path
          d="M21 53h25a5.5 5.5 0 0 0 0-11H27a5.5 5.5 0 0 1 0-11h7"
          fill="none"
          stroke={onPrimary}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
        <Circle
          cx={21}
          cy={53}
          r={3.75}
          fill={primary}
          stroke={onPrimary}
          strokeWidth={3}
        />
        <Path
          d="M46 36c-5.5-6-8.5-10-8.5-14a8.5 8.5 0 0 1 17 0c0 4-3 8-8.5 14z"
          fill={onPrimary}
        />
        <Circle cx={46} cy={22} r={3.25} fill={primary} />
      </Svg>
    </View>
  );
}
