import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useAppTheme} from '../../hooks/useAppTheme';

/** A decorative icon: the control or text beside it carries the label. */
export function Icon({name, size = 20, color = 'text', style}) {
  const {getColor} = useAppTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={getColor(color)}
      style={style}
      aria-hidden
    />
  );
}
