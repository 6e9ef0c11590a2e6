import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { WebPage } from './WebPage';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));
jest.mock('react-native-device-info', () => ({
  getBundleId: () => 'uz.darsxona.teacher',
}));

function renderWebView() {
  render(
    <WebPage
      uri="https://www.youtube.com/embed/x"
      accessibilityLabel="Video"
    />,
  );
  return WebView.mock.lastCall[0];
}

it('identifies the app in the referrer', () => {
  expect(renderWebView().source.headers).toEqual({
    Referer: 'https://uz.darsxona.teacher',
  });
});

it.each(['file:///data/store/a.pdf', 'intent://scan', 'tel:1050'])(
  'blocks navigation to %s',
  url => {
    expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(false);
  },
);
