import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function NoGraphicsState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="images-outline"
      title="Make your first graphic"
      message="Open any MP and tap Build graphic. Choose a layout, add your logo and preview it for free. You pay only to export a PNG or PDF."
    >
      <Button label="Choose an MP" onPress={() => navigation.navigate('Table')} />
    </EmptyState>
  );
}
