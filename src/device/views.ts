import type { ComponentType } from 'react';
import type { ImageStyle, StyleProp, ViewStyle } from 'react-native';
import type { CallStream } from './callMedia';

export interface ImageViewProps {
  /** The image is cached on disk under the URL without its query string, which holds the signature. */
  uri: string;
  fit: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
  /** Omit it for a decorative image. */
  accessibilityLabel?: string;
  onError?: () => void;
}

export interface ContentViewProps {
  uri: string;
  style?: StyleProp<ViewStyle>;
  accessibilityLabel: string;
  onLoad?: () => void;
  onError?: () => void;
}

export interface DateTimePickerProps {
  value: Date;
  mode: 'date' | 'time';
  locale: 'uz' | 'ru';
  isDark: boolean;
  accessibilityLabel: string;
  /** Receives `value` with its date or its time replaced. */
  onChange(value: Date): void;
  /** Called when Android's dialog closes, after `onChange` unless it was cancelled. */
  onClose(): void;
}

export interface CallVideoProps {
  stream: CallStream;
  isMirrored?: boolean;
  /** Draws this video above another one. Android orders video surfaces separately from views. */
  isOverlay?: boolean;
  style?: StyleProp<ViewStyle>;
  accessibilityLabel: string;
}

export interface NativeViews {
  /** Fills its bounds with the stream's video, cropping it. */
  CallVideo: ComponentType<CallVideoProps>;
  Image: ComponentType<ImageViewProps>;
  /** A player with the system's controls. */
  Video: ComponentType<ContentViewProps>;
  Pdf: ComponentType<ContentViewProps>;
  /** Loads http(s) pages only. */
  WebPage: ComponentType<ContentViewProps>;
  /** A system dialog on Android, and an inline control elsewhere. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
