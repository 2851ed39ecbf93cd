import { THEMES } from '../../../common/graphic/themes';
import { SectionTitle } from '../../components/SectionTitle';
import { OptionTile, OptionTileGroup } from './OptionTile';

export function ThemeOptions({ theme: selectedTheme, onChange }) {
  return (
    <>
      <SectionTitle title="Colour theme" />
      <OptionTileGroup label="Colour theme">
        {Object.entries(THEMES).map(([theme, { label, background, text }]) => (
          <OptionTile
            key={theme}
            label={label}
            fill={background}
            textColour={text}
            isSelected={theme === selectedTheme}
            onPress={() => onChange({ theme })}
          />
        ))}
      </OptionTileGroup>
    </>
  );
}
