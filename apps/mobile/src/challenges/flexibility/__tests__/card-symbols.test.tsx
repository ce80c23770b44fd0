import { render } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { CardSymbols } from '../card-symbols';
import { KEY_CARDS } from '../cards';

test('all 64 cards are drawn differently, in a single colour', () => {
  const cards = KEY_CARDS.flatMap(({ shape }) =>
    KEY_CARDS.flatMap(({ count }) => KEY_CARDS.map(({ fill }) => ({ shape, count, fill }))),
  );
  const drawings = cards.map((card) =>
    render(<CardSymbols card={card} />)
      .UNSAFE_getAllByType(Path)
      .map(({ props }) => props),
  );
  expect(new Set(drawings.map((paths) => paths.map(({ d }) => d).join())).size).toBe(64);
  expect(
    new Set(
      drawings
        .flat()
        .map(({ stroke, fill }) => stroke ?? fill)
        .filter(Boolean),
    ).size,
  ).toBe(1);
});
