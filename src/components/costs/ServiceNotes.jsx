import { View } from 'react-native';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Text } from '../Text';

/** The `serviceNotes` of `describeTableRow`, compact enough for a list row. */
export function ServiceNotes({ notes }) {
  const styles = useStyles();
  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {notes.map((note) => (
        <Text key={note} variant="caption">
          {note}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  notes: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: spacing.sm,
    backgroundColor: colours.warning,
  },
}));
