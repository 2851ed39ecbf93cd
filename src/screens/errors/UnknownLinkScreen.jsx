import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenScrollView } from '../../components/Screen';

export function UnknownLinkScreen({ navigation }) {
  return (
    <Screen hasBackButton>
      <ScreenScrollView>
        <EmptyState
          icon="unlink-outline"
          title="That link doesn’t lead anywhere"
          message="It may be incomplete or mistyped. You can look for the MP by postcode, name or constituency."
        >
          <Button label="Find an MP" onPress={() => navigation.popTo('Main', { screen: 'Find' })} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
