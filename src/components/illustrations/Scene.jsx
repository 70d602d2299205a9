import {Circle, G, Path, Rect} from 'react-native-svg';

// Each scene is drawn in a 140 × 140 box and inherits its fill and stroke.

function ClipboardScene({lineColor}) {
  return (
    <>
      <Rect x={28} y={18} width={84} height={106} rx={12} />
      <Rect x={53} y={10} width={34} height={15} rx={5} fill={lineColor} />
      <Path d="M48 93h40M48 106h26" strokeWidth={6} strokeOpacity={0.22} />
    </>
  );
}

function CloudScene() {
  return (
    <>
      <Path d="M42 98a22 22 0 0 1-3-43.8 31 31 0 0 1 60-4.2A24 24 0 0 1 98 98z" />
      <Path
        d="M52 66a26 26 0 0 1 36 0M60 75a14 14 0 0 1 20 0M70 84h.1"
        fill="none"
        strokeWidth={5}
        strokeOpacity={0.35}
      />
    </>
  );
}

function WarningScene() {
  return (
    <>
      <Path d="M61 26a10.4 10.4 0 0 1 18 0l40 69a10 10 0 0 1-9 15H30a10 10 0 0 1-9-15z" />
      <Path d="M70 52v24M70 92h.1" strokeWidth={8} />
    </>
  );
}

function LockScene({lineColor}) {
  return (
    <>
      <Path d="M48 58V44a22 22 0 0 1 44 0v14" fill="none" strokeWidth={7} />
      <Rect x={32} y={56} width={76} height={62} rx={12} />
      <Circle cx={70} cy={81} r={6} fill={lineColor} />
      <Path d="M70 84v14" strokeWidth={6} />
    </>
  );
}

function SearchScene() {
  return (
    <>
      <Path d="M89 89l22 22" strokeWidth={10} />
      <Circle cx={62} cy={62} r={36} />
      <Path d="M46 54h32M46 70h20" strokeWidth={6} strokeOpacity={0.22} />
    </>
  );
}

const SCENES = {
  clipboard: ClipboardScene,
  cloud: CloudScene,
  warning: WarningScene,
  lock: LockScene,
  search: SearchScene,
};

export function Scene({name, lineColor, fillColor}) {
  const Shapes = SCENES[name];
  return (
    <G
      fill={fillColor}
      stroke={lineColor}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Shapes lineColor={lineColor} />
    </G>
  );
}
