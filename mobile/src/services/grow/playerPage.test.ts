import { createContext, runInContext } from 'node:vm';
import { createActivationScript, createPlayerPage } from './playerPage';

const PlayerState = { ENDED: 0, PLAYING: 1, PAUSED: 2, CUED: 5 };

/** Runs the page's script against a stand-in for YouTube's IFrame API. */
function loadPage({ isLooping = false } = {}) {
  const messages = [];
  let state = PlayerState.CUED;
  let events;
  function setState(nextState) {
    state = nextState;
    events.onStateChange({ data: state });
  }
  function Player(_elementId, options) {
    events = options.events;
    this.getPlayerState = () => state;
    this.playVideo = () => setState(PlayerState.PLAYING);
    this.pauseVideo = () => setState(PlayerState.PAUSED);
  }
  const context = createContext({
    YT: { Player, PlayerState },
    window: { ReactNativeWebView: { postMessage: (message) => messages.push(message) } },
  });
  const [, script] = createPlayerPage('https://player.example/1', isLooping).match(
    /<script>(.*?)<\/script>/s,
  );
  runInContext(`${script}; onYouTubeIframeAPIReady();`, context);
  return {
    messages,
    events,
    setState,
    isPlaying: () => state === PlayerState.PLAYING,
    setActive: (...values) => runInContext(values.map(createActivationScript).join(''), context),
  };
}

test('reports readiness and errors to the app', () => {
  const page = loadPage();
  page.events.onReady();
  page.events.onError({ data: 150 });
  expect(page.messages).toEqual(['ready', 'unplayable']);
});

test.each([
  [[false], false],
  [[false, true], true],
  [[true, false], false],
  [[true, false, true], true],
])('after the activations %j, playing is %s', (activations, expected) => {
  const page = loadPage();
  page.setActive(...activations);
  expect(page.isPlaying()).toBe(expected);
});

test('does not resume a video that the user paused', () => {
  const page = loadPage();
  page.setActive(true);
  page.setState(PlayerState.PAUSED);
  page.setActive(false, true);
  expect(page.isPlaying()).toBe(false);
});

test('pauses a video that starts while it is inactive', () => {
  const page = loadPage();
  page.setState(PlayerState.PLAYING);
  expect(page.isPlaying()).toBe(false);
});

test.each([true, false])('at the end, restarting equals isLooping (%s)', (isLooping) => {
  const page = loadPage({ isLooping });
  page.setActive(true);
  page.setState(PlayerState.ENDED);
  expect(page.isPlaying()).toBe(isLooping);
});
