import type { NativeViews } from '../../views';
import { CallVideo } from './CallVideo';
import { DateTimePicker } from './DateTimePicker';
import { Image } from './Image';
import { Pdf } from './Pdf';
import { Video } from './Video';
import { WebPage } from './WebPage';

export const views: NativeViews = {
  CallVideo,
  DateTimePicker,
  Image,
  Pdf,
  Video,
  WebPage,
};
