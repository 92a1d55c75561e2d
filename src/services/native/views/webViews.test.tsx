import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import EmbeddedPlayer from './EmbeddedPlayer';
import RichText from './RichText';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const BASE_URL = 'https://api.example.org';
const onLinkPress = jest.fn();

function postMessage(message) {
  fireEvent(screen.root, 'message', { nativeEvent: { data: JSON.stringify(message) } });
}

beforeEach(() => onLinkPress.mockClear());

describe('RichText', () => {
  beforeEach(() => {
    render(<RichText html="<p>Article</p>" baseUrl={BASE_URL} onLinkPress={onLinkPress} />);
  });

  it('precedes the content with a policy that allows no script', () => {
    const [prefix] = screen.root.props.source.html.split('<p>Article</p>');

    expect(prefix).toContain(`content="default-src 'none';`);
    expect(prefix).not.toContain('script-src');
  });

  it('takes the height of its content', () => {
    postMessage({ height: 840 });

    expect(StyleSheet.flatten(screen.root.props.containerStyle).height).toBe(840);
  });

  it('hands a tapped link to the app', () => {
    postMessage({ url: 'https://example.org/page' });

    expect(onLinkPress).toHaveBeenCalledWith('https://example.org/page');
  });

  it.each([
    [`${BASE_URL}/`, 'other', true],
    [`${BASE_URL}/`, 'click', false],
    ['https://example.org/', 'other', false],
  ])('answers a load of %s (%s) with %s', (url, navigationType, expected) => {
    expect(screen.root.props.onShouldStartLoadWithRequest({ url, navigationType })).toBe(expected);
  });
});

describe('EmbeddedPlayer', () => {
  it('opens a page other than the player outside the app', () => {
    render(
      <EmbeddedPlayer
        url="https://example.org/embed/1"
        referrerUrl={BASE_URL}
        onLinkPress={onLinkPress}
      />,
    );

    const isAllowed = screen.root.props.onShouldStartLoadWithRequest({
      url: 'https://example.org/watch/1',
    });

    expect(isAllowed).toBe(false);
    expect(onLinkPress).toHaveBeenCalledWith('https://example.org/watch/1');
  });
});
