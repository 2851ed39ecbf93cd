import { LAYOUT_LABELS, LAYOUTS } from '../../../common/graphic/draft';
import { Icon } from '../../components/Icon';
import { SectionTitle } from '../../components/SectionTitle';
import { OptionTile, OptionTileGroup } from './OptionTile';

const LAYOUT_ICONS = {
  summary_card: 'grid-outline',
  category_bars: 'stats-chart-outline',
  claim_list: 'list-outline',
};

export function LayoutOptions({ layout: selectedLayout, onSelect }) {
  return (
    <>
      <SectionTitle title="Layout" />
      <OptionTileGroup label="Layout">
        {LAYOUTS.map((layout) => (
          <OptionTile
            key={layout}
            label={LAYOUT_LABELS[layout]}
            isSelected={layout === selectedLayout}
            onPress={() => onSelect(layout)}
          >
            <Icon
              name={LAYOUT_ICONS[layout]}
              tone={layout === selectedLayout ? 'link' : 'secondary'}
            />
          </OptionTile>
        ))}
      </OptionTileGroup>
    </>
  );
}
