import dayjs from 'dayjs';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import type {
  CallVideoProps,
  ContentViewProps,
  DateTimePickerProps,
  ImageViewProps,
  NativeViews,
} from '../../src/device/views';
import { StreamVideo } from './StreamVideo';
import { IMAGE_CACHE } from './files';

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  borderRadius: 'inherit',
} as const;

const imageUrisByCacheKey = new Map<string, string>();

function getCacheKey(uri: string): string {
  return uri.replace(/\?.*/, '');
}

async function loadImage(uri: string): Promise<string> {
  const cache = await caches.open(IMAGE_CACHE);
  const cacheKey = getCacheKey(uri);
  let response = await cache.match(cacheKey);
  if (!response) {
    response = await fetch(uri);
    if (!response.ok) {
      throw new Error(`GET ${uri} returned ${response.status}.`);
    }
    await cache.put(cacheKey, response.clone());
  }
  const localUri = URL.createObjectURL(await response.blob());
  imageUrisByCacheKey.set(cacheKey, localUri);
  return localUri;
}

function Image({
  uri,
  fit,
  style,
  accessibilityLabel = '',
  onError,
}: ImageViewProps): ReactElement {
  const [, setLoadedUri] = useState<string>();
  const localUri = uri.startsWith('http')
    ? imageUrisByCacheKey.get(getCacheKey(uri))
    : uri;
  const reportError = useEffectEvent(() => onError?.());
  useEffect(() => {
    if (!localUri) {
      loadImage(uri).then(setLoadedUri, () => reportError());
    }
  }, [uri, localUri]);
  return (
    <View style={style}>
      {localUri && (
        <img
          src={localUri}
          alt={accessibilityLabel}
          draggable={false}
          onError={onError}
          style={{ ...FILL, objectFit: fit }}
        />
      )}
    </View>
  );
}

function Video(props: ContentViewProps): ReactElement {
  return (
    <View style={props.style}>
      <video
        controls
        src={props.uri}
        aria-label={props.accessibilityLabel}
        onLoadedMetadata={props.onLoad}
        onError={props.onError}
        style={FILL}
      />
    </View>
  );
}

/** Headless Chromium has no PDF viewer, so a complete download counts as loaded. */
function Pdf(props: ContentViewProps): ReactElement {
  const [localUri, setLocalUri] = useState<string>();
  const reportLoad = useEffectEvent(() => props.onLoad?.());
  const reportError = useEffectEvent(() => props.onError?.());
  useEffect(() => {
    fetch(props.uri)
      .then(response => (response.ok ? response.blob() : Promise.reject()))
      .then(
        blob => {
          setLocalUri(URL.createObjectURL(blob));
          reportLoad();
        },
        () => reportError(),
      );
  }, [props.uri]);
  return (
    <View style={props.style}>
      {localUri && (
        <object
          type="application/pdf"
          data={localUri}
          aria-label={props.accessibilityLabel}
          style={FILL}
        />
      )}
    </View>
  );
}

function WebPage(props: ContentViewProps): ReactElement {
  return (
    <View style={props.style}>
      <iframe
        allowFullScreen
        src={props.uri}
        title={props.accessibilityLabel}
        sandbox="allow-scripts allow-same-origin allow-presentation"
        onLoad={props.onLoad}
        style={FILL}
      />
    </View>
  );
}

function DateTimePicker({
  value,
  mode,
  locale,
  isDark,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  const parts = {
    date: dayjs(value).format('YYYY-MM-DD'),
    time: dayjs(value).format('HH:mm'),
  };
  function handleChange(text: string): void {
    if (text) {
      const nextParts = { ...parts, [mode]: text };
      onChange(new Date(`${nextParts.date}T${nextParts.time}`));
    }
  }
  const style = {
    padding: 12,
    font: '17px Onest-Medium',
    border: '1px solid GrayText',
    borderRadius: 12,
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <input
      key={mode}
      type={mode}
      lang={locale}
      aria-label={accessibilityLabel}
      defaultValue={parts[mode]}
      onChange={event => handleChange(event.target.value)}
      style={style}
    />
  );
}

function CallVideo(props: CallVideoProps): ReactElement {
  const scale = props.isMirrored ? '-1 1' : undefined;
  const style = { ...FILL, objectFit: 'cover', scale } as const;
  return (
    <View style={props.style}>
      <StreamVideo
        stream={props.stream}
        label={props.accessibilityLabel}
        style={style}
      />
    </View>
  );
}

export const views: NativeViews = {
  CallVideo,
  Image,
  Video,
  Pdf,
  WebPage,
  DateTimePicker,
};
