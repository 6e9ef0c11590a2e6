import type { LucideIcon } from 'lucide-react-native';
import Atom from 'lucide-react-native/icons/atom';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Languages from 'lucide-react-native/icons/languages';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import Sigma from 'lucide-react-native/icons/sigma';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const SCHOOL_ICONS = [
  Ruler,
  Calculator,
  Sigma,
  Music,
  BookOpen,
  GraduationCap,
  Palette,
  Globe,
  Lightbulb,
  FlaskConical,
  Atom,
  Languages,
  Pencil,
];
const CELL_SIZE = 60;

export interface IconPatternProps {
  rowCount: number;
  color: string;
  opacity: number;
  icons?: readonly LucideIcon[];
  /** Makes each row fainter than the one above it. */
  isFading?: boolean;
}

/** A decorative grid of tilted icons that fills its parent's width. */
export const IconPattern = memo(function IconPatternGrid({
  rowCount,
  color,
  opacity,
  icons = SCHOOL_ICONS,
  isFading,
}: IconPatternProps): ReactElement {
  const columnCount = Math.ceil(useWindowDimensions().width / CELL_SIZE) + 1;
  return (
    <View aria-hidden style={styles.pattern}>
      {Array.from({ length: rowCount * columnCount }, (_, index) => {
        const rowIndex = Math.floor(index / columnCount);
        const Glyph = icons[index % icons.length] ?? BookOpen;
        const placement = {
          top: rowIndex * CELL_SIZE + 8,
          left: ((index % columnCount) - (rowIndex % 2) / 2) * CELL_SIZE + 12,
          opacity: isFading ? opacity * (1 - rowIndex / rowCount) : opacity,
          transform: [{ rotate: `${((index * 37) % 50) - 25}deg` }],
        };
        return (
          <View key={index} style={[styles.cell, placement]}>
            <Glyph size={26} color={color} strokeWidth={1.5} />
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  pattern: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  cell: { position: 'absolute' },
});
