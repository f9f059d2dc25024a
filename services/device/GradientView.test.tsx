import {render, screen} from '@testing-library/react-native';

import {GradientView} from './GradientView';

it('draws the colors at their locations, from top to bottom', async () => {
  await render(
    <GradientView colors={['#F6C1D0', '#FFF8F2']} locations={[0, 0.4]} />,
  );
  const [gradient] = screen.container.queryAll(
    element => 'colors' in element.props,
  );
  expect(gradient?.props).toMatchObject({
    colors: ['#F6C1D0', '#FFF8F2'],
    locations: [0, 0.4],
    startPoint: {x: 0.5, y: 0},
    endPoint: {x: 0.5, y: 1},
  });
});
