import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Profiler, useState } from 'react';
import { View as Host } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ExportFigureButton } from '@/components/plot/export-figure-button';
import { MainFigureProvider } from '@/components/plot/main-figure';
import { Plot, type PlotProps } from '@/components/plot/plot';
import { Button } from '@/components/ui/button';
import type { Figure, View } from '@/lib/plot/figure';
import { zh } from '@/lib/text/rich';
import { shareFile } from '@/services/share-file';
import { renderScreen, settle } from '@/tests/support/render-screen';

jest.mock('@/services/share-file', () => ({ shareFile: jest.fn() }));

let views: View[] = [];
beforeEach(() => {
  views = [];
});

/** Indigo over the middle half of [0, 1]. Laid out 360 wide, it is drawn from 30 to 353. */
const figure: Figure = {
  x: [0, 1],
  y: [0, 1],
  zoom: { minWidth: 0.25 },
  summary: '方块',
  draw(view) {
    views.push(view);
    return {
      layers: [{ kind: 'rects', corners: [0.25, 0, 0.75, 1], color: 's1', opacity: 1 }],
      legend: [{ mark: 'block', color: 's1', label: '区间' }],
    };
  },
};

async function press(label: string): Promise<void> {
  fireEvent.press(screen.getByLabelText(label));
  for (let frame = 0; frame < 20; frame++) await act(() => jest.advanceTimersByTimeAsync(17));
}

function Changing({ to, ...first }: PlotProps & { to: Partial<PlotProps> }) {
  const [change, setChange] = useState({});
  return (
    <Plot {...first} {...change} actions={<Button label="改" onPress={() => setChange(to)} />} />
  );
}

test('the buttons halve the window down to its least width, and restore it', async () => {
  const onWindowChange = jest.fn();
  await renderScreen(<Plot figure={figure} onWindowChange={onWindowChange} />);
  expect(screen.getByText('区间')).toBeOnTheScreen();
  expect(screen.getByLabelText('缩小')).toBeDisabled();
  await press('放大');
  await press('放大');
  expect(screen.getByLabelText('放大')).toBeDisabled();
  await press('复位');
  expect(onWindowChange.mock.calls).toEqual([[[0.25, 0.75]], [[0.375, 0.625]], [[0, 1]]]);
});

test('the drawing fits the room that its legend leaves, without waiting for a layout event', async () => {
  const unnamed: Figure = { ...figure, draw: (view) => ({ ...figure.draw(view), legend: [] }) };
  await renderScreen(<Changing figure={unnamed} to={{ figure }} />);
  const { height } = views.at(-1);
  jest
    .mocked(Host.prototype.measure)
    .mockImplementationOnce((report) => report(0, 0, 360, 240 - 18, 0, 0));
  fireEvent.press(screen.getByLabelText('改'));
  expect(views.at(-1).height).toBe(height - 18);
});

test('a new window is shown, and is not reported back', async () => {
  const onWindowChange = jest.fn();
  await renderScreen(
    <Changing
      figure={figure}
      window={[0, 1]}
      onWindowChange={onWindowChange}
      to={{ window: [0, 0.25] }}
    />,
  );
  await press('改');
  expect(views.at(-1)).toMatchObject({ x: [0, 0.25], moving: false });
  expect(onWindowChange).not.toHaveBeenCalled();
});

test.each([
  ['keeps the zoom', [0, 1], [0.25, 0.75]],
  ['opens on its own window', [2, 4], [2, 4]],
] as const)('a new figure %s when its x is %j', async (_, x, shown) => {
  await renderScreen(<Changing figure={figure} to={{ figure: { ...figure, x } }} />);
  await press('放大');
  await press('改');
  expect(views.at(-1)?.x).toEqual(shown);
});

test('a tap and a drag are given in the coordinates of the figure', async () => {
  const [onTap, onWindowChange] = [jest.fn(), jest.fn()];
  await renderScreen(
    <Plot figure={figure} window={[0, 0.5]} onTap={onTap} onWindowChange={onWindowChange} />,
  );
  act(() => fireGestureHandler(getByGestureTestId('plot-tap'), [{ x: 191.5, y: 0 }]));
  expect(onTap.mock.calls[0][0]).toEqual({ x: 0.25, y: 1 });
  const drag = [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0 },
    { translationX: -161.5 },
    { state: State.END },
  ];
  act(() => fireGestureHandler(getByGestureTestId('plot-pan'), drag));
  expect(onWindowChange.mock.calls).toEqual([[[0.25, 0.75]]]);
});

test('the frames of a glide are drawn without rendering', async () => {
  const onRender = jest.fn();
  await renderScreen(
    <Profiler id="plot" onRender={onRender}>
      <Plot figure={figure} />
    </Profiler>,
  );
  fireEvent.press(screen.getByLabelText('放大'));
  onRender.mockClear();
  for (let frame = 0; frame < 8; frame++) await act(() => jest.advanceTimersByTimeAsync(17));
  expect(views.filter(({ moving }) => moving).length).toBeGreaterThan(3);
  expect(onRender).not.toHaveBeenCalled();
});

test('a screen reader turns a figure that takes over the drag', async () => {
  const onDrag = jest.fn();
  await renderScreen(<Plot figure={figure} onDrag={onDrag} />);
  fireEvent(screen.getByLabelText('方块'), 'accessibilityAction', {
    nativeEvent: { actionName: 'up' },
  });
  expect(onDrag).toHaveBeenCalledWith({ dx: 0, dy: -40 });
});

test('the exported PNG shows the main plot as it is zoomed', async () => {
  await renderScreen(
    <MainFigureProvider>
      <Plot figure={figure} main />
      <ExportFigureButton title="图" formula={zh`$f(x)$`} parameters="" />
    </MainFigureProvider>,
  );
  const colorNearTheLeft = async (): Promise<number[]> => {
    fireEvent.press(screen.getByLabelText('导出图片'));
    await settle();
    const { name, content } = jest.mocked(shareFile).mock.lastCall![0];
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(content as Uint8Array))!;
    expect([name, image.width(), image.height()]).toEqual(['反例镜-图.png', 2880, 1620]);
    return [...image.readPixels(400, 900, { ...image.getImageInfo(), width: 1, height: 1 })!];
  };
  expect(await colorNearTheLeft()).toEqual([255, 255, 255, 255]);
  await press('放大');
  expect(await colorNearTheLeft()).toEqual([0x1f, 0x47, 0x9b, 255]);
});
