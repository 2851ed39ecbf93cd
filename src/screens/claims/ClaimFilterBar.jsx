import { CATEGORIES, MEASURE_LABELS } from '../../../common/categories';
import { STATUS_LABELS } from '../../../common/claimWording';
import { formatPence } from '../../../common/money';
import { formatQuantity } from '../../../common/wording';
import { ChipRow } from '../../components/Chip';
import { OptionRow } from '../../components/OptionRow';
import { QueryState } from '../../components/QueryState';
import { SkeletonBlocks } from '../../components/Skeleton';
import { useCostTypes } from '../../hooks/useClaims';
import { FilterChip } from './FilterChip';

const SORT_LABELS = {
  newest: 'Newest',
  oldest: 'Oldest',
  largest: 'Largest',
  smallest: 'Smallest',
};

const SORT_OPTIONS = Object.entries(SORT_LABELS).map(([value, label]) => ({
  value,
  title: `${label} first`,
}));
const CATEGORY_OPTIONS = [
  { title: 'All categories' },
  ...CATEGORIES.map((value) => ({ value, title: MEASURE_LABELS[value] })),
];
const STATUS_OPTIONS = [
  { title: 'All statuses' },
  ...Object.entries(STATUS_LABELS).map(([value, title]) => ({ value, title })),
];

/** An option without a `value` removes the filter. */
function OptionList({ options, selectedValue, onSelect }) {
  return options.map(({ value, title, description }) => (
    <OptionRow
      key={title}
      title={title}
      description={description}
      isSelected={value === selectedValue}
      onPress={() => onSelect(value)}
    />
  ));
}

function CostTypeOptionList({ filters, onSelect }) {
  const query = useCostTypes(filters);
  const listProps = { selectedValue: filters.costType, onSelect };
  const toOption = ({ costType, claimCount, amountPence }) => ({
    value: costType,
    title: costType,
    description: `${formatQuantity(claimCount, 'claim')} · ${formatPence(amountPence)}`,
  });
  return (
    <>
      <OptionList options={[{ title: 'All cost types' }]} {...listProps} />
      <QueryState query={query} skeleton={<SkeletonBlocks heights={[56, 56, 56, 56]} />}>
        {(costTypes) => <OptionList options={costTypes.map(toOption)} {...listProps} />}
      </QueryState>
    </>
  );
}

/** The sort order and filters of a claim list. `onChange` receives the fields that changed. */
export function ClaimFilterBar({ filters, onChange }) {
  const { sort, category, costType, status } = filters;

  function changeCategory(nextCategory) {
    // The cost types on offer belong to the category.
    if (nextCategory !== category) onChange({ category: nextCategory, costType: undefined });
  }

  return (
    <ChipRow>
      <FilterChip
        title="Sort"
        valueText={SORT_LABELS[sort]}
        icon="swap-vertical"
        isActive={false}
        onChange={(value) => onChange({ sort: value })}
      >
        {(select) => <OptionList options={SORT_OPTIONS} selectedValue={sort} onSelect={select} />}
      </FilterChip>
      <FilterChip title="Category" valueText={MEASURE_LABELS[category]} onChange={changeCategory}>
        {(select) => (
          <OptionList options={CATEGORY_OPTIONS} selectedValue={category} onSelect={select} />
        )}
      </FilterChip>
      <FilterChip
        title="Cost type"
        valueText={costType}
        onChange={(value) => onChange({ costType: value })}
      >
        {(select) => <CostTypeOptionList filters={filters} onSelect={select} />}
      </FilterChip>
      <FilterChip
        title="Status"
        valueText={STATUS_LABELS[status]}
        onChange={(value) => onChange({ status: value })}
      >
        {(select) => (
          <OptionList options={STATUS_OPTIONS} selectedValue={status} onSelect={select} />
        )}
      </FilterChip>
    </ChipRow>
  );
}
