import { fireEvent, screen } from '@testing-library/react-native';
import { Svg } from 'react-native-svg';

import { Txt } from '@/components/text/txt';
import { zh } from '@/lib/text/rich';
import { renderScreen } from '@/tests/support/render-screen';

function linesAt(width: number): number {
  fireEvent(screen.getByTestId('text'), 'layout', { nativeEvent: { layout: { width } } });
  return screen.getByTestId('text').findAllByType(Svg).length;
}

test.each([
  ['prose', { variant: 'prose' }, zh`$$abcdefgh=stuvwxyz$$`],
  ['a small sentence', { variant: 'small' }, zh`于是 $abcdefgh=stuvwxyz$。`],
  ['a title', { variant: 'title', byClause: true }, zh`$abcdefgh=stuvwxyz$`],
] as const)('a formula in %s breaks to suit the width that it is given', async (_, props, text) => {
  await renderScreen(
    <Txt {...props} testID="text">
      {text}
    </Txt>,
  );
  expect([700, 110, 700].map(linesAt)).toEqual([1, 2, 1]);
});
