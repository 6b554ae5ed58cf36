import type { VideoItem } from '@ambo/core/grow/items';
import { isWebUrl } from '@ambo/core/grow/urls';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useOpenExternalUrl } from '@/hooks/grow/useLinkActions';
import {
  createActivationScript,
  createPlayerPage,
  getPlayerOrigin,
  isPlayerRequest,
  type PlayerEvent,
  playerEventSchema,
} from '@/services/grow/playerPage';

interface PlayerWebViewProps {
  video: VideoItem;
  isReady: boolean;
  isActive: boolean;
  onEvent: (event: PlayerEvent) => void;
}

export function PlayerWebView({ video, isReady, isActive, onEvent }: PlayerWebViewProps): ReactNode {
  const webView = useRef<WebView>(null);
  const openExternalUrl = useOpenExternalUrl();
  const reportFailure = (): void => onEvent('failed');

  useEffect(() => {
    if (isReady) webView.current?.injectJavaScript(createActivationScript(isActive));
  }, [isReady, isActive]);

  function openLink(url: string): void {
    if (isActive && isWebUrl(url)) openExternalUrl(url);
  }

  return (
    <View aria-hidden={!isReady} className={`absolute inset-0 ${isReady ? 'opacity-100' : 'opacity-0'}`}>
      <WebView
        ref={webView}
        aria-label={video.title}
        source={{ html: createPlayerPage(video.embedUrl, video.isShort), baseUrl: getPlayerOrigin() }}
        // The library would hand any address outside this list to the system, whatever its scheme.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={(request) => {
          if (isPlayerRequest(request, video.embedUrl)) return true;
          openLink(request.url);
          return false;
        }}
        onOpenWindow={({ nativeEvent }) => openLink(nativeEvent.targetUrl)}
        onMessage={({ nativeEvent }) => {
          const event = playerEventSchema.safeParse(nativeEvent.data);
          if (event.success) onEvent(event.data);
        }}
        onError={reportFailure}
        onContentProcessDidTerminate={reportFailure}
        onRenderProcessGone={reportFailure}
        allowsInlineMediaPlayback
        allowsFullscreenVideo
        allowsPictureInPictureMediaPlayback={false}
        allowsLinkPreview={false}
        mediaPlaybackRequiresUserAction={false}
        scrollEnabled={false}
      />
    </View>
  );
}
