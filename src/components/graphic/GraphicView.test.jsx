import { render, screen } from '@testing-library/react-native';
import { GraphicView } from './GraphicView';

const PORTRAIT = { type: 'image', name: 'portrait', x: 0, y: 0, width: 90, height: 90, radius: 45 };

function createGraphicView(portraitUri) {
  const graphic = {
    primitives: [PORTRAIT],
    imageUris: { portrait: portraitUri },
    altText: 'Chart',
  };
  return <GraphicView graphic={graphic} width={72} />;
}

function getRecyclingKey() {
  return screen.getByTestId('graphic-portrait', { includeHiddenElements: true }).props.recyclingKey;
}

test('a recycled view discards the previous member’s portrait', () => {
  render(createGraphicView('https://api.example/members/7/portrait'));
  const previousKey = getRecyclingKey();

  screen.rerender(createGraphicView('https://api.example/members/8/portrait'));

  expect(getRecyclingKey()).not.toBe(previousKey);
});
