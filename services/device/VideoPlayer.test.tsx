import {fireEvent, render, screen} from '@testing-library/react-native';

import {VideoPlayer} from './VideoPlayer';

jest.mock('react-native-video', () => ({
  __esModule: true,
  default: require('react-native').View,
  ViewType: {TEXTURE: 0},
}));

const props = {
  uri: 'https://api.example.com/media/a/file',
  headers: {Authorization: 'Bearer token'},
  isPaused: false,
  hasControls: true,
  contentFit: 'contain',
  accessibilityLabel: 'Video',
} as const;

it('streams with the request headers', async () => {
  await render(<VideoPlayer {...props} />);
  expect(screen.getByLabelText('Video').props).toMatchObject({
    source: {uri: props.uri, headers: props.headers},
    paused: false,
    controls: true,
  });
});

it('leaves other audio playing when it serves as a poster', async () => {
  await render(<VideoPlayer {...props} isPaused hasControls={false} />);
  expect(screen.getByLabelText('Video').props).toMatchObject({
    disableFocus: true,
    mixWithOthers: 'mix',
  });
});

it.each(['errorString', 'localizedDescription', 'error'])(
  'reports a playback failure described by %s',
  async fieldName => {
    const onError = jest.fn();
    await render(<VideoPlayer {...props} onError={onError} />);
    await fireEvent(screen.getByLabelText('Video'), 'error', {
      error: {[fieldName]: 'bad codec'},
    });
    expect(onError).toHaveBeenCalledWith(
      new Error('Video playback failed: bad codec'),
    );
  },
);
