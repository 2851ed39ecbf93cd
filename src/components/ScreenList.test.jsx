import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen';
import { usePagedApiQuery } from '../hooks/useApiQuery';
import { ScreenList } from './ScreenList';
import { Text } from './Text';

const FIRST_PAGE = {
  items: Array.from({ length: 25 }, (_, index) => `Row ${index}`),
  nextCursor: 'second',
};
const SECOND_PAGE = { items: ['Row 25'], nextCursor: null };

function PagedList() {
  const query = usePagedApiQuery('/rows');

  return (
    <ScreenList
      pagedQuery={query}
      data={query.data?.items}
      renderItem={({ item }) => <Text>{item}</Text>}
      ListHeaderComponent={
        <Text>{query.isFetching ? 'Fetching' : `${query.data?.items.length} rows`}</Text>
      }
    />
  );
}

async function renderFirstPage() {
  const servePage = jest.fn(({ params }) => (params.cursor ? SECOND_PAGE : FIRST_PAGE));
  const { queryClient } = renderScreen(PagedList, { routes: { 'GET /rows': servePage } });
  await screen.findByText('25 rows');
  return { queryClient, servePage };
}

function reachListEnd() {
  screen.UNSAFE_getByType(FlashList).props.onEndReached();
}

test('reaching the end loads the next page', async () => {
  await renderFirstPage();

  reachListEnd();

  expect(await screen.findByText('26 rows')).toBeOnTheScreen();
});

test('reaching the end during a refetch loads the next page after it', async () => {
  const { queryClient, servePage } = await renderFirstPage();
  let respond;
  servePage.mockReturnValueOnce(new Promise((resolve) => (respond = resolve)));
  queryClient.refetchQueries();
  await screen.findByText('Fetching');

  reachListEnd();
  await act(async () => respond(FIRST_PAGE));

  expect(await screen.findByText('26 rows')).toBeOnTheScreen();
});
