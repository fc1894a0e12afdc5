import { formatCount } from '@dayleaf/core';
import { SECTION_METRICS } from '@dayleaf/core/board';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/shared/components/Icon';
import { Radius, Spacing } from '@/shared/constants/layout';
import { getElementLabel, getElementTitle } from '../../utils/elementKinds';
import { HEADER_ICON_WIDTH } from '../../utils/textEdits';
import {
  CanvasText,
  ElementText,
  FaceControl,
  useElementColors,
  type FaceProps,
} from './FaceParts';

/** The background and header of a section or collection. Its contents are elements of their own. */
export function ContainerFace({ face }: FaceProps): ReactElement {
  const { element, contentCount } = face.node;
  const { fill } = useElementColors(face.node);
  const isSection = element.kind === 'section';
  const countText = formatCount(contentCount, isSection ? 'card' : 'item');
  return (
    <View style={[styles.container, { backgroundColor: fill }]}>
      <View style={styles.header}>
        {isSection ? (
          <FaceControl
            face={face}
            part="collapseToggle"
            label={`${element.collapsed ? 'Expand' : 'Collapse'} ${getElementTitle(element)}`}
            style={styles.icon}
          >
            <Icon name={element.collapsed ? 'chevron-right' : 'chevron-down'} size={18} />
          </FaceControl>
        ) : (
          <View style={styles.icon}>
            <Icon name="layers" size={16} />
          </View>
        )}
        <FaceControl
          face={face}
          label={`${getElementLabel(element)}, ${countText}`}
          style={styles.labels}
        >
          <ElementText face={face} variant="bodyStrong" numberOfLines={1} style={styles.title} />
          {!face.isEditingText && (
            <CanvasText variant="caption" color="textSecondary">
              {countText}
            </CanvasText>
          )}
        </FaceControl>
      </View>
      {face.isEditable && contentCount === 0 && !element.collapsed && (
        <View style={styles.hint}>
          <CanvasText variant="caption" color="textSecondary">
            {isSection ? 'Drag anything in here' : 'Drop cards here'}
          </CanvasText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, borderRadius: Radius.lg },
  header: { flexDirection: 'row', height: SECTION_METRICS.headerHeight },
  icon: { width: HEADER_ICON_WIDTH, justifyContent: 'center', paddingLeft: Spacing.md },
  labels: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingRight: Spacing.md,
  },
  title: { flex: 1 },
  hint: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: Spacing.md },
});
