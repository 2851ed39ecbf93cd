import { Screen } from '../../components/Screen';
import { YearButton } from '../../components/YearButton';
import { ClaimSearch } from './ClaimSearch';
import { useClaimSearch } from './useClaimSearch';

export function ClaimSearchScreen() {
  const search = useClaimSearch();
  return (
    <Screen title="Claims" action={<YearButton />} query={search.query}>
      <ClaimSearch search={search} label="Search all claims" />
    </Screen>
  );
}
