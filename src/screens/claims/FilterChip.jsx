import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';

/**
 * A chip that opens a sheet of options. It shows `valueText` when a value is set, otherwise
 * `title`. `children(selectValue)` returns the options.
 */
export function FilterChip({
  title,
  valueText,
  icon,
  isActive = Boolean(valueText),
  onChange,
  children,
}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function selectValue(value) {
    setIsSheetVisible(false);
    onChange(value);
  }

  return (
    <>
      <Chip
        text={valueText ?? title}
        label={`${title}: ${valueText ?? 'all'}`}
        icon={icon}
        trailingIcon={icon ? undefined : 'chevron-down'}
        isSelected={isActive}
        onPress={openSheet}
        style={{ maxWidth: 260 }}
      />
      <Sheet title={title} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        {children(selectValue)}
      </Sheet>
    </>
  );
}
