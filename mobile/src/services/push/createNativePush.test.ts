import * as notifications from 'expo-notifications';
import { createNativePush } from './createNativePush';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const createResponse = (route, date = 1) => ({
  notification: { date, request: { identifier: 'chat', content: { data: { route } } } },
});

function listenAfterLaunch(launchResponse) {
  const openedRoutes = [];
  notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  createNativePush().onOpen((route) => openedRoutes.push(route));
  return { openedRoutes, emitTap: notifications.addNotificationResponseReceivedListener.mock.lastCall[0] };
}

test('opens and clears the launching tap once, although it also arrives as an event', () => {
  const { openedRoutes, emitTap } = listenAfterLaunch(createResponse('/group/parish'));
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  emitTap(createResponse('/group/parish'));
  expect(openedRoutes).toEqual(['/group/parish']);
});

test('opens a later push that has the same collapse id', () => {
  const { openedRoutes, emitTap } = listenAfterLaunch(createResponse('/group/parish'));
  emitTap(createResponse('/group/parish', 2));
  expect(openedRoutes).toEqual(['/group/parish', '/group/parish']);
});

test.each(['https://example.com', '//example.com', undefined])('ignores the route %s', (route) => {
  expect(listenAfterLaunch(createResponse(route)).openedRoutes).toEqual([]);
});

test('treats Android’s denied status before the first request as undetermined', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  expect(await createNativePush().getPermission()).toBe('undetermined');
});
