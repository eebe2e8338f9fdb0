import type { CardDesign } from '@errand/core';
import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

const SHAPES = {
  flag: 'M-8 0H8L0 18Z',
  heart: 'M0 8C-14-1-7-13 0-5C7-13 14-1 0 8Z',
  leaf: 'M0 0C5-7 14-7 20 0C14 7 5 7 0 0Z',
  spark: 'M0-9Q1-1 9 0Q1 1 0 9Q-1 1-9 0Q-1-1 0-9Z',
  star: 'M0-9L2.6-3.2L8.6-2.8L4 1.4L5.3 7.3L0 4.2L-5.3 7.3L-4 1.4L-8.6-2.8L-2.6-3.2Z',
  strip: 'M-5-2H5V2H-5Z',
  dot: 'M-3 0A3 3 0 1 0 3 0A3 3 0 1 0-3 0Z',
};

/** A shape, its x and y, which ink, then its turn in degrees and its scale. */
type Stamp = [keyof typeof SHAPES | 'blossom' | 'lantern', number, number, 0 | 1 | 2, number?, number?];

interface Ornament {
  /** Strings, stems and streamers, each with its ink. */
  lines?: [string, 0 | 1 | 2][];
  stamps: Stamp[];
}

/** Each design's upper and lower left corner, on a square of 120. The card mirrors them to the right. */
// prettier-ignore
const ORNAMENTS: Record<CardDesign, Record<'top' | 'bottom', Ornament>> = {
  birthday: {
    top: {
      lines: [['M0 44Q62 44 112 0', 0]],
      stamps: [['flag', 13, 44, 0, -4], ['flag', 34, 40, 1, -13], ['flag', 55, 34, 2, -21], ['flag', 75, 25, 0, -29], ['flag', 93, 14, 1, -36],
        ['dot', 24, 78, 2], ['spark', 58, 72, 1, 0, 0.7], ['dot', 92, 54, 0, 0, 0.7], ['dot', 30, 22, 1, 0, 0.8]],
    },
    bottom: { stamps: [['strip', 24, 98, 2, 35], ['dot', 44, 102, 0], ['spark', 22, 76, 1, 0, 0.7], ['strip', 64, 101, 1, -30, 0.8]] },
  },
  thanks: {
    top: {
      lines: [['M4 84Q14 22 98 14', 0]],
      stamps: [['leaf', 9, 66, 0, -10], ['leaf', 11, 62, 1, -115], ['leaf', 22, 46, 1, 8], ['leaf', 24, 43, 0, -100], ['leaf', 42, 29, 0, 28], ['leaf', 44, 28, 1, -80],
        ['leaf', 66, 19, 1, 40, 0.9], ['leaf', 70, 18, 0, -55, 0.8], ['leaf', 96, 14, 0, -4, 0.8], ['dot', 46, 58, 2], ['dot', 54, 54, 2, 0, 0.7], ['dot', 52, 64, 2, 0, 0.6]],
    },
    bottom: { lines: [['M8 114Q24 100 52 102', 0]], stamps: [['leaf', 18, 107, 1, -80, 0.8], ['leaf', 32, 103, 0, -55, 0.8], ['leaf', 50, 102, 1, 0, 0.8], ['dot', 20, 82, 2, 0, 0.8]] },
  },
  love: {
    top: {
      lines: [['M30 0V46', 1], ['M60 0V26', 1], ['M88 0V40', 1]],
      stamps: [['heart', 30, 53, 0, 0, 1.5], ['heart', 60, 31, 1, 0, 1.1], ['heart', 88, 44, 0, 0, 0.8], ['spark', 60, 66, 2, 0, 0.7], ['spark', 22, 84, 2, 0, 0.5]],
    },
    bottom: { stamps: [['heart', 26, 96, 1, -18, 1.1], ['heart', 48, 101, 0, 14, 0.6], ['spark', 22, 74, 2, 0, 0.5]] },
  },
  congratulations: {
    top: {
      lines: [['M0 22C22 6 34 40 20 38S34 12 48 40S62 58 70 56', 1], ['M52 0C50 22 74 22 68 12S70 36 98 28', 2]],
      stamps: [['star', 28, 66, 0, -12, 1.3], ['star', 94, 54, 0, 14, 0.7], ['strip', 54, 76, 2, 40], ['strip', 102, 16, 0, -35], ['dot', 76, 42, 0, 0, 0.8], ['dot', 20, 90, 1, 0, 0.7]],
    },
    bottom: { stamps: [['star', 26, 96, 0, 12, 0.9], ['strip', 48, 101, 1, -35], ['dot', 22, 76, 2, 0, 0.8], ['dot', 66, 102, 2, 0, 0.7]] },
  },
  tet: {
    top: {
      lines: [['M0 30Q30 30 52 20T108 18', 2], ['M52 20Q66 30 76 44', 2], ['M30 28V48', 0]],
      stamps: [['lantern', 30, 62, 0], ['blossom', 14, 27, 1, 10], ['blossom', 48, 19, 1, 40, 1.2], ['blossom', 77, 45, 1, 20], ['blossom', 84, 14, 1, 0, 0.9], ['dot', 108, 18, 1], ['dot', 64, 32, 1, 0, 0.8]],
    },
    bottom: { stamps: [['blossom', 26, 96, 1, 15, 1.1], ['blossom', 50, 101, 1, 40, 0.65], ['dot', 22, 76, 1, 0, 0.7]] },
  },
  plain: {
    top: { lines: [['M18 76V30Q30 30 30 18H76', 0], ['M24 58V35Q35 35 35 24H58', 1]], stamps: [['spark', 20, 20, 2, 0, 0.6], ['dot', 83, 18, 0, 0, 0.6], ['dot', 18, 83, 0, 0, 0.6]] },
    bottom: { lines: [['M18 74V90Q30 90 30 102H50', 0]], stamps: [['spark', 20, 100, 2, 0, 0.6]] },
  },
};

function Shape({ name, ink, inks }: { name: Stamp[0]; ink: string; inks: string[] }): ReactElement {
  if (name === 'blossom') {
    return (
      <>
        {[0, 72, 144, 216, 288].map((turn) => (
          <Circle key={turn} cy={-4.6} r={3.7} fill={ink} transform={`rotate(${turn})`} />
        ))}
        <Circle r={2} fill={inks[0]} />
      </>
    );
  }
  if (name === 'lantern') {
    return (
      <>
        <Ellipse rx={14} ry={12} fill={ink} />
        <Ellipse rx={6.5} ry={12} fill="none" stroke={inks[1]} strokeWidth={0.8} />
        <Path d="M-6-12.5H6M-6 12.5H6" stroke={inks[1]} strokeWidth={3} />
        <Path d="M0 14V27M-2.5 18V26M2.5 18V26" stroke={inks[1]} strokeWidth={1.2} />
      </>
    );
  }
  return <Path d={SHAPES[name]} fill={ink} />;
}

interface Props {
  design: CardDesign;
  edge: 'top' | 'bottom';
  inks: [string, string, string];
}

export function CornerOrnament({ design, edge, inks }: Props): ReactElement {
  const { lines = [], stamps } = ORNAMENTS[design][edge];
  return (
    <>
      {lines.map(([path, ink]) => (
        <Path key={path} d={path} fill="none" stroke={inks[ink]} strokeWidth={1.5} strokeLinecap="round" />
      ))}
      {stamps.map(([name, x, y, ink, turn = 0, scale = 1]) => (
        <G key={`${x},${y}`} transform={`translate(${x} ${y}) rotate(${turn}) scale(${scale})`}>
          <Shape name={name} ink={inks[ink]} inks={inks} />
        </G>
      ))}
    </>
  );
}
