import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod/v3';

/** What the player's page posts to the app. */
export const playerEventSchema = z.enum(['ready', 'unplayable', 'failed']);
export type PlayerEvent = z.output<typeof playerEventSchema>;

/** YouTube refuses an embed whose referrer is not `https://<application id>`. */
export function getPlayerOrigin(): string {
  const config = Constants.expoConfig;
  const applicationId = Platform.OS === 'ios' ? config?.ios?.bundleIdentifier : config?.android?.package;
  return `https://${applicationId}`.toLowerCase();
}

/** Pauses the player, or resumes it unless the user had paused it. Valid after the `ready` event. */
export function createActivationScript(isActive: boolean): string {
  return `setActive(${isActive}); true;`;
}

/** A page that holds only YouTube's IFrame player. It does not play until it is activated. */
export function createPlayerPage(embedUrl: string, isLooping: boolean): string {
  const playerUrl = `${embedUrl}?enablejsapi=1&playsinline=1&rel=0&origin=${getPlayerOrigin()}`;
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  html, body, iframe { display: block; width: 100%; height: 100%; margin: 0; border: 0; background: black; }
</style>
<iframe id="player" src="${encodeURI(playerUrl)}" allow="autoplay; encrypted-media; fullscreen"
  referrerpolicy="strict-origin-when-cross-origin"></iframe>
<script>
  let player;
  let isActive = false;
  let shouldResume = true;

  function postEvent(name) {
    window.ReactNativeWebView.postMessage(name);
  }

  function setActive(nextIsActive) {
    if (isActive && !nextIsActive) {
      shouldResume = ![YT.PlayerState.PAUSED, YT.PlayerState.ENDED].includes(player.getPlayerState());
      player.pauseVideo();
    }
    isActive = nextIsActive;
    if (isActive && shouldResume) player.playVideo();
  }

  function handleStateChange({ data }) {
    // A late start or the lock screen's controls must not play a hidden video.
    if (data === YT.PlayerState.PLAYING && !isActive) player.pauseVideo();
    if (data === YT.PlayerState.ENDED && isActive && ${isLooping}) player.playVideo();
  }

  function onYouTubeIframeAPIReady() {
    player = new YT.Player('player', {
      events: {
        onReady: () => postEvent('ready'),
        onError: () => postEvent('unplayable'),
        onStateChange: handleStateChange,
      },
    });
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="postEvent('failed')"></script>`;
}

interface NavigationRequest {
  url: string;
  navigationType?: string;
  /** Only iOS reports this. */
  isTopFrame?: boolean;
}

/** Whether a request loads the page, the player or one of the player's own frames. */
export function isPlayerRequest(
  { url, navigationType, isTopFrame }: NavigationRequest,
  embedUrl: string,
): boolean {
  if (url === 'about:blank' || url.replace(/\/$/, '') === getPlayerOrigin()) return true;
  if (url.startsWith(`${embedUrl}?`)) return true;
  return isTopFrame === false && navigationType !== 'click' && url.startsWith('https://');
}
