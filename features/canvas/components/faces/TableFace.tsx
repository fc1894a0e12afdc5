import { layoutTable, TABLE_METRICS } from '@dayleaf/core/board';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Radius } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { getCellLabel } from '../../utils/textEdits';
import { CanvasText, FaceControl, type FaceProps } from './FaceParts';

export function TableFace({ face }: FaceProps): ReactElement {
  const styles = useStyles();
  const { node, activeCell, isEditingText } = face;
  const { rows, columns } = layoutTable(node.element.content.rows, node.frame.w);
  return (
    <View role="group" aria-label="Table" style={styles.table}>
      {rows.map(({ h, cells }, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, rowIndex === 0 && styles.headerRow, { height: h }]}
        >
          {rowIndex > 0 && <View style={styles.divider} />}
          {columns.map(({ w, isNumeric }, columnIndex) => {
            const cell = { rowIndex, columnIndex };
            const isActive =
              activeCell?.rowIndex === rowIndex && activeCell.columnIndex === columnIndex;
            return (
              <FaceControl
                key={columnIndex}
                face={{ ...face, isSelected: isActive }}
                cell={cell}
                label={`${getCellLabel(cell)}: ${cells[columnIndex] || 'empty'}`}
                style={[styles.cell, { flexBasis: w }]}
              >
                {columnIndex > 0 && <View style={styles.columnDivider} />}
                {isActive && <View style={styles.activeMark} />}
                <CanvasText
                  variant={rowIndex === 0 ? 'label' : 'detail'}
                  align={isNumeric ? 'right' : undefined}
                >
                  {isActive && isEditingText ? '' : cells[columnIndex]}
                </CanvasText>
              </FaceControl>
            );
          })}
        </View>
      ))}
      <View style={styles.outline} />
    </View>
  );
}

// Lines are overlays and not borders, so that each cell is exactly where `layoutTable` puts it.
const useStyles = createThemedStyles((colors) => ({
  table: { flex: 1, overflow: 'hidden', borderRadius: Radius.md, backgroundColor: colors.surface },
  outline: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: Radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.surfaceMuted },
  divider: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  columnDivider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 1,
    backgroundColor: colors.border,
  },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: TABLE_METRICS.paddingX,
    paddingTop: TABLE_METRICS.paddingY,
  },
  activeMark: {
    position: 'absolute',
    inset: 2,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentBackground,
  },
}));
