import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { CallSetup } from '../../components/calls/CallSetup';
import { CallView } from '../../components/calls/CallView';
import { usePermission } from '../../hooks/usePermission';
import type { RootScreenProps } from '../../navigation/types';
import type { CallClient } from '../../services/calls/CallClient';
import { useCall } from '../../store/call';
import { ThemeProvider, useTheme } from '../../theme';

function CallContent({
  client,
  route,
  navigation,
}: RootScreenProps<'Call'> & { client: CallClient }): ReactElement {
  const session = useStore(client.store, state => state.session);
  const { deniedPermission, requestPermissions } = usePermission();
  const conversationId = session?.conversationId ?? route.params.conversationId;

  async function startCall(): Promise<void> {
    if (
      (await requestPermissions('microphone', 'camera')) &&
      navigation.isFocused()
    ) {
      client.startCall(conversationId);
    }
  }

  async function answerCall(): Promise<void> {
    if (await requestPermissions('microphone', 'camera')) {
      session?.answer();
    }
  }

  const handleOpen = useEffectEvent(() => {
    if (!route.params.isIncoming) {
      void startCall();
    }
  });
  useEffect(() => {
    handleOpen();
    return () => client.dismissCall();
  }, [client]);

  const sharedProps = {
    conversationId,
    deniedPermission,
    onCall: startCall,
    onClose: navigation.goBack,
  };
  return session ? (
    <CallView {...sharedProps} session={session} onAnswer={answerCall} />
  ) : (
    <CallSetup {...sharedProps} />
  );
}

/** A call lasts no longer than this screen, which is dark in both themes. */
export function CallScreen(props: RootScreenProps<'Call'>): ReactElement {
  const { brandColor } = useTheme();
  const client = useCall(state => state.client);
  const isFocused = useIsFocused();

  useEffect(() => {
    useCall.setState({ isScreenFocused: isFocused });
    return () => useCall.setState({ isScreenFocused: false });
  }, [isFocused]);

  return (
    <ThemeProvider brandColor={brandColor} mode="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      {client && <CallContent {...props} client={client} />}
    </ThemeProvider>
  );
}
