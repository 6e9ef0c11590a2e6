import type { NativeViews } from '../../views';
import { DateTimePicker } from './DateTimePicker';
import { Image } from './Image';
import { Pdf } from './Pdf';
import { Video } from './Video';
import { WebPage } from './WebPage';

export const views: NativeViews = {
  DateTimePicker,
  Image,
  Pdf,
  Video,
  WebPage,
};
