import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState, FlatList, Linking, RefreshControl, Share } from 'react-native';
import { openRoute, press } from '../../support/app';
import { setAppState } from '../../support/appState';
import { createStories, createVideos, launchWithFeeds } from '../../support/growScreens';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { ios: { bundleIdentifier: 'app.ambo.test' }, android: { package: 'app.ambo.test' } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

// Exposes the last injected script as a prop.
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle, useState } = require('react');
  // NativeWind's Babel plugin rewrites a call named `createElement`, which a mock factory forbids.
  const mockCreateElement = createElement;
  return {
    WebView: function WebView({ ref, ...props }) {
      const [script, injectJavaScript] = useState('');
      useImperativeHandle(ref, () => ({ injectJavaScript }));
      return mockCreateElement('WebView', { ...props, script });
    },
  };
});

const PAGE_HEIGHT = 600;

const getPlayers = () => screen.UNSAFE_queryAllByType('WebView');
const listTitles = (players) => players.map(({ props }) => props['aria-label']);
const listPlayingTitles = () =>
  listTitles(getPlayers().filter(({ props }) => props.script.includes('setActive(true)')));
const pullToRefresh = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

function postFromPlayers(data) {
  for (const { props } of getPlayers()) act(() => props.onMessage({ nativeEvent: { data } }));
}

function scrollTo(list, y, contentHeight) {
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: contentHeight },
      layoutMeasurement: { width: 390, height: PAGE_HEIGHT },
    },
  });
}

async function openSection(name) {
  await press('Grow', 'tab');
  await press(name, 'tab');
}

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
});

describe('news', () => {
  test('shows a skeleton, then stories that open in the browser and can be shared', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { phone } = await launchWithFeeds(createStories(3));

    openRoute('/grow');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await press('Story 2, Test Herald, 2 hours ago', 'link');
    await press('Share Story 1');

    await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith('https://news.example/2'));
    await waitFor(() => expect(share).toHaveBeenCalledWith({ message: 'Story 1\nhttps://news.example/1' }));
    expect(phone.reportedErrors).toEqual([]);
  });

  test('filters by a source that is not on the first page', async () => {
    await launchWithFeeds(createStories(25));
    await openSection('News');

    await press('Test Courier', 'radio');

    expect(await screen.findByText('Story 25')).toBeOnTheScreen();
    expect(screen.queryByText('Story 1')).toBeNull();
  });

  test('loads the next page at the end of the list, and offers a retry when that fails', async () => {
    const { setFeedsReadable } = await launchWithFeeds(createStories(22));
    await openSection('News');
    await screen.findByRole('radio', { name: 'Test Courier' });
    await setFeedsReadable(false);

    scrollTo(screen.getByLabelText('News'), 1400, 2000);
    await screen.findByText('Couldn’t load more.');
    await setFeedsReadable(true);
    await press('Try again');

    expect(await screen.findByText('Story 22')).toBeOnTheScreen();
  });

  test('asks for a pull when the sources gave nothing, and the pull loads the news', async () => {
    const { writeDocuments } = await launchWithFeeds();
    await openSection('News');
    await screen.findByText("Couldn't load news. Pull to retry");

    await writeDocuments(createStories(1));
    pullToRefresh();

    expect(await screen.findByText('Story 1')).toBeOnTheScreen();
  });

  test('keeps the stories and says so when a refresh fails', async () => {
    const { phone } = await launchWithFeeds(createStories(2));
    await openSection('News');
    await screen.findByText('Story 1');

    act(() => phone.setOnline(false));
    pullToRefresh();

    expect(await screen.findByText(/^Couldn’t reach Ambo/)).toBeOnTheScreen();
    expect(screen.getByText('Story 1')).toBeOnTheScreen();
  });
});

test('each section says that it could not load after a failed read', async () => {
  const { setFeedsReadable } = await launchWithFeeds(createStories(1));
  await setFeedsReadable(false);

  await openSection('News');
  expect(await screen.findByText("Couldn't load news. Pull to retry")).toBeOnTheScreen();
  await press('Videos', 'tab');
  expect(await screen.findByText("Couldn't load videos. Pull to retry")).toBeOnTheScreen();
  await press('Shorts', 'tab');
  expect(await screen.findByText("Couldn't load Shorts. Pull to retry")).toBeOnTheScreen();
});

test('each section says that the phone is offline, and loads after a reconnect', async () => {
  const { phone } = await launchWithFeeds(createStories(1));
  act(() => phone.setOnline(false));

  for (const section of ['Shorts', 'Videos', 'News']) {
    await openSection(section);
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  }
  act(() => phone.setOnline(true));
  await screen.findByText('Story 1');
  act(() => phone.setOnline(false));

  expect(await screen.findByText("You're offline. This is what was loaded earlier.")).toBeOnTheScreen();
  expect(screen.getByText('Story 1')).toBeOnTheScreen();
});

test('without videos, the lists are empty and a link to a video says that it is gone', async () => {
  await launchWithFeeds();

  await openSection('Videos');
  expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
  await press('Shorts', 'tab');
  expect(await screen.findByText('No Shorts yet')).toBeOnTheScreen();
  openRoute('/video/pruned');
  expect(await screen.findByText('This video is gone')).toBeOnTheScreen();
});

describe('a video', () => {
  async function openVideo() {
    await launchWithFeeds({ ...createVideos('Video', 2), ...createVideos('Short', 1) });
    await openSection('Videos');
    await press('Video 1, Test Channel, 1 hour ago');
    await screen.findByRole('progressbar', { name: 'Loading the player' });
  }

  test('shows its thumbnail until the player is ready, and then plays', async () => {
    await openVideo();
    expect(listPlayingTitles()).toEqual([]);

    postFromPlayers('ready');

    expect(screen.queryByRole('progressbar', { name: 'Loading the player' })).toBeNull();
    expect(listPlayingTitles()).toEqual(['Video 1']);
    expect(getPlayers()[0].props.source.baseUrl).toBe('https://app.ambo.test');
  });

  test('that was removed says so and offers YouTube', async () => {
    await openVideo();

    postFromPlayers('unplayable');
    await press('Watch on YouTube');

    expect(screen.getByText('This video was removed or can’t be played here.')).toBeOnTheScreen();
    expect(getPlayers()).toEqual([]);
    await waitFor(() =>
      expect(Linking.openURL).toHaveBeenCalledWith('https://www.youtube.com/watch?v=Video1'),
    );
  });

  test('whose player failed to load can be tried again, or replaced by another', async () => {
    await openVideo();

    postFromPlayers('failed');
    await press('Try again');
    expect(listTitles(getPlayers())).toEqual(['Video 1']);
    await press('Video 2, Test Channel, 2 hours ago');

    await waitFor(() => expect(listTitles(getPlayers())).toEqual(['Video 2']));
  });

  test('loads only the player in the WebView, and opens other web links outside it', async () => {
    await openVideo();
    const { onShouldStartLoadWithRequest, onOpenWindow } = getPlayers()[0].props;

    const loadedUrls = [
      'https://app.ambo.test/',
      'https://www.youtube-nocookie.com/embed/Video1?enablejsapi=1',
      'https://app.ambo.test.example/',
      'intent://other-app',
    ].filter((url) => onShouldStartLoadWithRequest({ url, isTopFrame: true }));
    onOpenWindow({ nativeEvent: { targetUrl: 'https://channel.example/' } });

    expect(loadedUrls).toEqual([
      'https://app.ambo.test/',
      'https://www.youtube-nocookie.com/embed/Video1?enablejsapi=1',
    ]);
    await waitFor(() =>
      expect(Linking.openURL.mock.calls).toEqual([
        ['https://app.ambo.test.example/'],
        ['https://channel.example/'],
      ]),
    );
  });
});

describe('Shorts', () => {
  const getScrollView = () => screen.UNSAFE_getByType(FlatList).findByType('RCTScrollView');

  async function openShorts() {
    await launchWithFeeds({ ...createVideos('Short', 24), ...createVideos('Video', 1) });
    await openSection('Shorts');
    const pager = await screen.findByLabelText('Shorts');
    fireEvent(pager, 'layout', { nativeEvent: { layout: { width: 390, height: PAGE_HEIGHT } } });
    await screen.findByText('Short 1');
    fireEvent(getScrollView(), 'layout', { nativeEvent: { layout: { width: 390, height: PAGE_HEIGHT } } });
    postFromPlayers('ready');
  }

  test('plays only the visible one and mounts at most three players, past the first page', async () => {
    await openShorts();
    expect(listPlayingTitles()).toEqual(['Short 1']);

    for (let index = 1; index <= 21; index += 1) {
      const contentHeight = screen.UNSAFE_getByType(FlatList).props.data.length * PAGE_HEIGHT;
      fireEvent(getScrollView(), 'contentSizeChange', 390, contentHeight);
      scrollTo(getScrollView(), index * PAGE_HEIGHT, contentHeight);
      await screen.findByText(`Short ${index + 2}`);
      postFromPlayers('ready');

      expect(listPlayingTitles()).toEqual([`Short ${index + 1}`]);
      expect(getPlayers()).toHaveLength(3);
    }
  });

  test('stops while another tab or another app has the focus', async () => {
    await openShorts();

    await press('Learn', 'tab');
    expect(listPlayingTitles()).toEqual([]);
    await press('Grow', 'tab');
    expect(listPlayingTitles()).toEqual(['Short 1']);
    setAppState('background');
    expect(listPlayingTitles()).toEqual([]);
    setAppState('active');
    expect(listPlayingTitles()).toEqual(['Short 1']);
  });
});
