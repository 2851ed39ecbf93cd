import { View } from 'react-native';
import { formatDate } from '../../../common/dates';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { LabelledValue } from '../../components/costs/LabelledValue';
import { useYears } from '../../hooks/useYears';
import { openLink } from '../../services/links';
import { ListCard, ListCardLink } from './ListCard';

const SOURCE_DISPLAY = {
  costs: { icon: 'wallet-outline', dateLabel: 'Latest publication' },
  members: { icon: 'people-outline', dateLabel: 'Retrieved' },
  votes: { icon: 'checkbox-outline', dateLabel: 'Retrieved' },
  interests: { icon: 'document-text-outline', dateLabel: 'Published' },
  postcodes: { icon: 'location-outline', dateLabel: 'Published' },
};

function SourceLink({ source: { id, name, description, url, date } }) {
  const { icon, dateLabel } = SOURCE_DISPLAY[id];
  return (
    <ListCardLink
      role="link"
      icon={icon}
      title={description}
      details={date ? [name, `${dateLabel} ${formatDate(date)}`] : [name]}
      onPress={() => openLink(url)}
    />
  );
}

function ReleaseDates() {
  const years = useYears().data?.items ?? [];
  if (years.length === 0) return null;
  return (
    <>
      <SectionTitle title="Release dates" />
      <Text variant="caption" tone="secondary">
        IPSA’s latest publication for each financial year.
      </Text>
      <ListCard>
        {years.map(({ id, hasAnnualTotals, releaseDate }) => (
          <View accessible key={id}>
            <LabelledValue
              variant="small"
              label={hasAnnualTotals ? id : `${id} (in progress)`}
              value={formatDate(releaseDate)}
              valueTone="secondary"
            />
          </View>
        ))}
      </ListCard>
    </>
  );
}

/** The parts of About that describe the loaded data: links, dates and licence statements. */
export function SourceSections({ sources }) {
  const licenceStatements = [...new Set(sources.flatMap((source) => source.licenceStatements))];
  return (
    <>
      <ListCard>
        {sources.map((source) => (
          <SourceLink key={source.id} source={source} />
        ))}
      </ListCard>
      <ReleaseDates />
      <SectionTitle title="Licences" />
      {licenceStatements.map((statement) => (
        <Text key={statement} variant="caption" tone="secondary">
          {statement}
        </Text>
      ))}
    </>
  );
}
