import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';
import type { SharedValue } from 'react-native-reanimated';

import { RELEASE_SPRING, sizes, spacing } from '../utils/theme';
import type { UnitId, UnitPreference } from '../utils/units';
import { Card } from './Card';
import { UnitRow } from './UnitRow';

// Only a vertical movement that starts on a handle is a drag, which leaves scrolling and the iOS
// back swipe to their own recognizers.
const DRAG_ACTIVATION_DISTANCE = 6;
const DRAG_AREA = { left: 0, width: sizes.screenMargin + sizes.dragHandle };

type Props = {
  units: UnitPreference[];
  onToggle: (unitId: UnitId) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
  onDraggingChange: (isDragging: boolean) => void;
};

/** The only user of react-native-draggable-flatlist, which needs the deprecated InteractionManager. */
export function UnitList({ units, onToggle, onMove, onDraggingChange }: Props) {
  // The library retains the distance of a swipe that dragged no row, and applies it to the next drag.
  const dragDistance = useRef<SharedValue<number>>(null);
  // It also retains row offsets after an unanimated drop (Reduce Motion); remounting clears them.
  const [dropCount, setDropCount] = useState(0);

  return (
    <View>
      <Card style={StyleSheet.absoluteFill} />
      <DraggableFlatList
        key={dropCount}
        data={units}
        keyExtractor={unit => unit.unitId}
        scrollEnabled={false}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        dragHitSlop={DRAG_AREA}
        animationConfig={RELEASE_SPRING}
        containerStyle={styles.container}
        contentContainerStyle={styles.content}
        onAnimValInit={values => {
          dragDistance.current = values.touchTranslate;
        }}
        onDragBegin={() => onDraggingChange(true)}
        onDragEnd={({ from, to }) => {
          setDropCount(count => count + 1);
          onDraggingChange(false);
          onMove(from, to);
        }}
        renderItem={({ item, drag, isActive }) => {
          const index = units.indexOf(item);
          return (
            <ScaleDecorator activeScale={1.03}>
              <UnitRow
                unit={item}
                isFirst={index === 0}
                isLast={index === units.length - 1}
                isDragging={isActive}
                onToggle={() => onToggle(item.unitId)}
                onDragStart={() => {
                  dragDistance.current?.set(0);
                  drag();
                }}
                onMove={offset => onMove(index, index + offset)}
              />
            </ScaleDecorator>
          );
        }}
      />
    </View>
  );
}

// The list extends past the card so that it does not clip the raised row and its shadow.
const styles = StyleSheet.create({
  container: { marginHorizontal: -sizes.screenMargin, marginVertical: -spacing.md },
  content: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
});
