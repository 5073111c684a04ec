import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';
import { createAnalysisFixture } from '../support/analysisFixture';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

// The map and every chart draw into an Svg, so its renders are theirs.
const renderSvg = jest.spyOn(Svg.prototype, 'render');

const PLOT_START_X = 34;
const MID_PLOT_X = 360;

async function openCharts() {
  const fixture = createAnalysisFixture();
  await renderApp({ fixture, path: fixture.seedSession().path });
  await pressButton('Show pedals and RPM');
  renderSvg.mockClear();
}

function dragCursor(...positions) {
  const events = positions.map((x) => ({ x, state: State.ACTIVE }));
  return act(() => fireGestureHandler(getByGestureTestId('chart-scrub'), events));
}

const getCursorText = () => screen.getByRole('adjustable').props['aria-valuetext'];

test('moving the cursor renders neither a chart nor the map', async () => {
  await openCharts();

  await dragCursor(MID_PLOT_X, 200, PLOT_START_X);

  expect(getCursorText()).toBe('0 m');
  expect(renderSvg).not.toHaveBeenCalled();
});

test('the cursor moves the dot on the map', async () => {
  await openCharts();
  await dragCursor(MID_PLOT_X);
  const midLapStyle = screen.getByTestId('map-cursor').props.style;

  await dragCursor(PLOT_START_X);

  expect(screen.getByTestId('map-cursor').props.style).not.toEqual(midLapStyle);
});

test('each chart shows its values at the cursor', async () => {
  await openCharts();

  await dragCursor(PLOT_START_X);

  expect(screen.getByLabelText(/^Delta, Lap \d: ±0.00 s$/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Throttle, Lap \d: (99|100) %$/)).toHaveLength(2);
});

test('the gear chart shows each lap’s gear at the cursor', async () => {
  await openCharts();

  await dragCursor(PLOT_START_X);

  expect(screen.getAllByLabelText(/^Gear, Lap \d: [45]$/)).toHaveLength(2);
});

test('a pinch zooms the charts around the fingers', async () => {
  await openCharts();
  const pinch = { focalX: MID_PLOT_X, numberOfPointers: 2, state: State.ACTIVE };

  await act(() =>
    fireGestureHandler(getByGestureTestId('chart-zoom'), [
      { ...pinch, scale: 1 },
      { ...pinch, scale: 2 },
    ]),
  );
  await dragCursor(PLOT_START_X);

  expect(renderSvg).toHaveBeenCalled();
  expect(getCursorText()).toMatch(/^8\d\d m/);
});
