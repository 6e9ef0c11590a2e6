import { type ComponentType, createElement } from 'react';
import { View } from 'react-native';
import type { NativeViews } from '../../src/device/views';

/** The view keeps its props, so a test can read `uri` or fire `load`, `error` and `change`. */
function createFakeView<Props extends object>(
  testID: string,
): ComponentType<Props> {
  return props => createElement(View, { ...props, testID });
}

export const fakeViews: NativeViews = {
  CallVideo: createFakeView('native-call-video'),
  Image: createFakeView('native-image'),
  Video: createFakeView('native-video'),
  Pdf: createFakeView('native-pdf'),
  WebPage: createFakeView('native-web-page'),
  DateTimePicker: createFakeView('native-date-time-picker'),
};
