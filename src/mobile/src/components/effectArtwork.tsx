import type { EffectId } from '@belter/dsp'
import type { ReactNode } from 'react'
import { Circle, Ellipse, Path, Rect } from 'react-native-svg'

const WHITE = '#FFFFFF'
const BLACK = '#1A1726'
const YELLOW = '#FFD45C'

/** Drawn in a 64 × 64 view box, on a circle of `backgroundColor`, with round strokes and no default fill. */
export const EFFECT_ARTWORK: Record<
  EffectId,
  { backgroundColor: string; shapes: ReactNode }
> = {
  echo: {
    backgroundColor: '#0E8FA8',
    shapes: (
      <>
        <Circle cx={16} cy={32} r={4.5} fill={WHITE} />
        <Path d="M24 23a13 13 0 0 1 0 18" stroke={WHITE} strokeWidth={4} />
        <Path
          d="M32 18a21 21 0 0 1 0 28"
          stroke={WHITE}
          strokeWidth={4}
          opacity={0.7}
        />
        <Path
          d="M40 14a28 28 0 0 1 0 36"
          stroke={WHITE}
          strokeWidth={4}
          opacity={0.4}
        />
      </>
    ),
  },
  reverb: {
    backgroundColor: '#5A3FE0',
    shapes: (
      <>
        <Path d="M32 11l20 12H12z" fill={WHITE} />
        <Circle cx={32} cy={18.5} r={2} fill="#5A3FE0" />
        <Rect
          x={16}
          y={26}
          width={5}
          height={17}
          rx={1.5}
          fill={WHITE}
          opacity={0.75}
        />
        <Rect
          x={25}
          y={26}
          width={5}
          height={17}
          rx={1.5}
          fill={WHITE}
          opacity={0.75}
        />
        <Rect
          x={34}
          y={26}
          width={5}
          height={17}
          rx={1.5}
          fill={WHITE}
          opacity={0.75}
        />
        <Rect
          x={43}
          y={26}
          width={5}
          height={17}
          rx={1.5}
          fill={WHITE}
          opacity={0.75}
        />
        <Rect x={13} y={45} width={38} height={5} rx={1.5} fill={WHITE} />
      </>
    ),
  },
  monster: {
    backgroundColor: '#4E8F1A',
    shapes: (
      <>
        <Path
          d="M19 24c-5-3-6-8-5-12 2 3 6 5 11 6zM45 24c5-3 6-8 5-12-2 3-6 5-11 6z"
          fill={WHITE}
        />
        <Rect x={14} y={16} width={36} height={36} rx={16} fill="#B9E867" />
        <Circle cx={32} cy={29} r={7} fill={WHITE} />
        <Circle cx={32} cy={30} r={3.2} fill={BLACK} />
        <Path d="M24 21l8 3 8-3" stroke={BLACK} strokeWidth={2.5} />
        <Path d="M21 39h22c0 6-5 9-11 9s-11-3-11-9z" fill={BLACK} />
        <Path d="M24 39h5l-2.5 4.5zM35 39h5l-2.5 4.5z" fill={WHITE} />
      </>
    ),
  },
  underwater: {
    backgroundColor: '#1478D4',
    shapes: (
      <>
        <Path d="M20 37l-10-8v16z" fill={YELLOW} />
        <Ellipse cx={31} cy={37} rx={15} ry={11} fill={YELLOW} />
        <Path d="M27 28c-3 5-3 13 0 18" stroke={WHITE} strokeWidth={3} />
        <Circle cx={38} cy={34} r={2} fill={BLACK} />
        <Circle cx={49} cy={25} r={3} fill={WHITE} opacity={0.8} />
        <Circle cx={43} cy={16} r={4} fill={WHITE} opacity={0.55} />
        <Circle cx={32} cy={16} r={2} fill={WHITE} opacity={0.4} />
      </>
    ),
  },
  'baby-voice': {
    backgroundColor: '#3FA3D9',
    shapes: (
      <>
        <Circle cx={14} cy={34} r={4} fill="#FFE1C7" />
        <Circle cx={50} cy={34} r={4} fill="#FFE1C7" />
        <Circle cx={32} cy={33} r={18} fill="#FFE1C7" />
        <Path d="M32 15c-4 3-2 8 2 6" stroke="#9A6233" strokeWidth={2.2} />
        <Circle cx={25} cy={31} r={2.2} fill={BLACK} />
        <Circle cx={39} cy={31} r={2.2} fill={BLACK} />
        <Circle cx={20} cy={37} r={3} fill="#FFB1B8" />
        <Circle cx={44} cy={37} r={3} fill="#FFB1B8" />
        <Ellipse cx={32} cy={41} rx={6.5} ry={4} fill="#E9558B" />
        <Path d="M28.5 43a4 4 0 1 0 7 0" stroke={WHITE} strokeWidth={2} />
      </>
    ),
  },
  'auto-tune': {
    backgroundColor: '#A93AC7',
    shapes: (
      <>
        <Path d="M25 44V21l19-5v23" stroke={WHITE} strokeWidth={4} />
        <Path d="M25 27l19-5" stroke={WHITE} strokeWidth={4} />
        <Circle cx={20.5} cy={44} r={6} fill={WHITE} />
        <Circle cx={39.5} cy={40} r={6} fill={WHITE} />
        <Path
          d="M15 15l1.8 4.2L21 21l-4.2 1.8L15 27l-1.8-4.2L9 21l4.2-1.8z"
          fill={YELLOW}
        />
      </>
    ),
  },
  robot: {
    backgroundColor: '#4F6590',
    shapes: (
      <>
        <Path d="M32 20v-6" stroke={WHITE} strokeWidth={2.5} />
        <Circle cx={32} cy={12} r={3} fill={YELLOW} />
        <Rect
          x={10}
          y={30}
          width={5}
          height={10}
          rx={2}
          fill={WHITE}
          opacity={0.7}
        />
        <Rect
          x={49}
          y={30}
          width={5}
          height={10}
          rx={2}
          fill={WHITE}
          opacity={0.7}
        />
        <Rect x={15} y={20} width={34} height={29} rx={8} fill={WHITE} />
        <Rect x={19} y={25} width={26} height={11} rx={5.5} fill={BLACK} />
        <Circle cx={26} cy={30.5} r={2.6} fill="#5EF0E0" />
        <Circle cx={38} cy={30.5} r={2.6} fill="#5EF0E0" />
        <Path
          d="M25 41v3M30 41v3M34.5 41v3M39 41v3"
          stroke="#4F6590"
          strokeWidth={2.2}
        />
      </>
    ),
  },
  chipmunk: {
    backgroundColor: '#EFA12C',
    shapes: (
      <>
        <Circle cx={19} cy={18} r={6} fill="#8F4F1F" />
        <Circle cx={45} cy={18} r={6} fill="#8F4F1F" />
        <Circle cx={19} cy={18} r={3} fill="#FFB1B8" />
        <Circle cx={45} cy={18} r={3} fill="#FFB1B8" />
        <Ellipse cx={32} cy={32} rx={17} ry={16} fill="#A9622A" />
        <Path d="M32 18v9" stroke="#5E3012" strokeWidth={3} />
        <Ellipse cx={22} cy={39} rx={10} ry={8} fill="#FFE1C7" />
        <Ellipse cx={42} cy={39} rx={10} ry={8} fill="#FFE1C7" />
        <Ellipse cx={32} cy={42} rx={10} ry={7} fill="#FFE1C7" />
        <Circle cx={25} cy={29} r={2.6} fill={BLACK} />
        <Circle cx={39} cy={29} r={2.6} fill={BLACK} />
        <Ellipse cx={32} cy={35} rx={3} ry={2.2} fill={BLACK} />
        <Rect x={28.7} y={40} width={6.6} height={6.5} rx={1.5} fill={WHITE} />
        <Path
          d="M25 39c3 2 5 2 7-1 2 3 4 3 7 1M32 40v6"
          stroke={BLACK}
          strokeWidth={1.3}
        />
      </>
    ),
  },
  deep: {
    backgroundColor: '#3A2F7D',
    shapes: (
      <>
        <Ellipse cx={32} cy={29} rx={15} ry={17} fill="#F3C19B" />
        <Path
          d="M17 28c0 16 5 26 15 26s15-10 15-26c-2 6-6 7-15 7s-13-1-15-7z"
          fill="#A9622A"
        />
        <Path
          d="M22.5 23.5l6-1M41.5 23.5l-6-1"
          stroke="#8F4F1F"
          strokeWidth={3}
        />
        <Circle cx={26} cy={28} r={1.8} fill={BLACK} />
        <Circle cx={38} cy={28} r={1.8} fill={BLACK} />
        <Ellipse cx={32} cy={42} rx={4} ry={4.5} fill={BLACK} />
      </>
    ),
  },
  girl: {
    backgroundColor: '#D9418C',
    shapes: (
      <>
        <Circle cx={13} cy={36} r={6.5} fill="#5E3012" />
        <Circle cx={51} cy={36} r={6.5} fill="#5E3012" />
        <Circle cx={32} cy={30} r={18} fill="#5E3012" />
        <Path
          d="M18 33c8-1 14-5 17-10 2 5 6 9 11 10 0 10-6 16-14 16s-14-6-14-16z"
          fill="#F3C19B"
        />
        <Circle cx={26} cy={35} r={2} fill={BLACK} />
        <Circle cx={38} cy={35} r={2} fill={BLACK} />
        <Path d="M28 41.5c2 2.5 6 2.5 8 0" stroke={BLACK} strokeWidth={1.8} />
        <Path d="M43 17l-7-5v9zM43 17l8-2-2 9z" fill={YELLOW} />
        <Circle cx={43} cy={17} r={2.3} fill={YELLOW} />
      </>
    ),
  },
  megaphone: {
    backgroundColor: '#E2552B',
    shapes: (
      <>
        <Path d="M18 37h7l2 12h-6z" fill={YELLOW} />
        <Rect x={11} y={26} width={10} height={12} rx={4} fill={YELLOW} />
        <Path d="M20 26c8 0 14-4 19-9v30c-5-5-11-9-19-9z" fill={WHITE} />
        <Rect x={38} y={15} width={4} height={34} rx={2} fill={BLACK} />
        <Path
          d="M47 25l4-3M48 32h6M47 39l4 3"
          stroke={WHITE}
          strokeWidth={2.5}
        />
      </>
    ),
  },
  telephone: {
    backgroundColor: '#17946B',
    shapes: (
      <>
        <Path
          d="M12 27c0-7 9-11 20-11s20 4 20 11c0 2-1 3-3 3h-5c-2 0-3-1-3-3v-3H23v3c0 2-1 3-3 3h-5c-2 0-3-1-3-3z"
          fill={YELLOW}
        />
        <Path
          d="M26 27h12c2 6 9 10 9 18v2c0 2-1 3-3 3H20c-2 0-3-1-3-3v-2c0-8 7-12 9-18z"
          fill={WHITE}
        />
        <Circle cx={32} cy={40} r={6.5} fill={BLACK} />
        <Circle cx={32} cy={40} r={2.5} fill={WHITE} />
      </>
    ),
  },
  'old-radio': {
    backgroundColor: '#9A6233',
    shapes: (
      <>
        <Path d="M15 50V30a17 17 0 0 1 34 0v20z" fill="#FFE9BF" />
        <Path d="M21 35v-5a11 11 0 0 1 22 0v5z" fill="#5E3012" />
        <Path
          d="M32 19v16M26.5 21v14M37.5 21v14"
          stroke="#FFE9BF"
          strokeWidth={1.8}
        />
        <Circle cx={22} cy={43} r={2.8} fill="#5E3012" />
        <Circle cx={42} cy={43} r={2.8} fill="#5E3012" />
        <Rect x={27.5} y={40.5} width={9} height={5} rx={2} fill="#EFA12C" />
      </>
    ),
  },
  '8-bit-retro': {
    backgroundColor: '#6B46F2',
    shapes: (
      <>
        <Path
          d="M18 18h8v4h-8zM38 18h8v4h-8zM14 22h4v4h-4zM22 22h8v4h-8zM34 22h16v4h-16zM14 26h36v4h-36zM14 30h36v4h-36zM18 34h28v4h-28zM22 38h20v4h-20zM26 42h12v4h-12zM30 46h4v4h-4z"
          fill="#FF7BA0"
        />
        <Path d="M18 22h4v4h-4z" fill={WHITE} />
      </>
    ),
  },
  'fighter-pilot': {
    backgroundColor: '#3B86B8',
    shapes: (
      <>
        <Path
          d="M14 32a18 19 0 0 1 36 0v8c0 4-3 7-7 7H21c-4 0-7-3-7-7z"
          fill={WHITE}
        />
        <Rect x={29.5} y={13} width={5} height={9} rx={1} fill="#E2552B" />
        <Rect x={17.5} y={24} width={29} height={12} rx={6} fill={BLACK} />
        <Path d="M22 29l4-2" stroke={WHITE} strokeWidth={1.6} opacity={0.7} />
        <Path d="M33 49c0 6 6 7 11 5" stroke="#33402A" strokeWidth={4.5} />
        <Path
          d="M32 32c3 0 9 8 9 12s-4 7-9 7-9-3-9-7 6-12 9-12z"
          fill="#5F7A3A"
        />
        <Circle cx={32} cy={44} r={3.2} fill="#33402A" />
      </>
    ),
  },
}
