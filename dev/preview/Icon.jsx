import codePoints from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

export function Icon({name}) {
  return (
    <span className="icon" aria-hidden>
      {String.fromCodePoint(codePoints[name])}
    </span>
  );
}
