import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MEASURE_LABELS, MEASURES } from '../../../common/categories';
import { Chip, ChipRow } from '../../components/Chip';
import { describeSort } from './describeView';

/** One chip per measure. Pressing the selected chip reverses the order. */
export function SortChips({ view, onChange }) {
  const rowRef = useRef(null);
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();

  // A chip gains its arrow when selected, so selecting it also fires its layout event.
  function centreChip({ x, width }) {
    const offset = Math.max(0, x + width / 2 - windowWidth / 2);
    rowRef.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }

  function renderChip(measure) {
    const text = MEASURE_LABELS[measure];
    const isSelected = measure === view.measure;
    return (
      <Chip
        key={measure}
        text={text}
        label={isSelected ? `Sorted by ${describeSort(view)}` : `Sort by ${text}`}
        accessibilityHint={isSelected ? 'Reverses the order' : undefined}
        isSelected={isSelected}
        trailingIcon={isSelected && (view.isDescending ? 'arrow-down' : 'arrow-up')}
        onPress={() => onChange({ measure, isDescending: !isSelected || !view.isDescending })}
        onLayout={({ nativeEvent }) => isSelected && centreChip(nativeEvent.layout)}
      />
    );
  }

  return <ChipRow ref={rowRef}>{MEASURES.map(renderChip)}</ChipRow>;
}
