// The system's notification centre and background scheduler, with their state open to tests as `centre` and `tasks`.
jest.mock('expo-notifications', () => {
  const centre = {
    permission: { granted: true, canAskAgain: true },
    // A token belongs to the account that registered it last, and all suites share one server.
    token: `native-${jest.requireActual('node:crypto').randomUUID()}`,
    scheduled: new Map(),
    presented: new Map(),
    badge: 0,
    lastResponse: null,
    handler: undefined,
    listeners: {},
  }
  const listen = (name) => (listener) => {
    centre.listeners[name] = listener
    return { remove: () => delete centre.listeners[name] }
  }
  return {
    centre,
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: async () => centre.permission,
    requestPermissionsAsync: jest.fn(async () => centre.permission),
    setNotificationChannelAsync: jest.fn(async () => null),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: centre.token })),
    unregisterForNotificationsAsync: jest.fn(async () => {}),
    scheduleNotificationAsync: jest.fn(
      async (request) => void (request.trigger?.date ? centre.scheduled : centre.presented).set(request.identifier, request),
    ),
    getAllScheduledNotificationsAsync: jest.fn(async () => [...centre.scheduled.values()]),
    cancelScheduledNotificationAsync: async (id) => void centre.scheduled.delete(id),
    cancelAllScheduledNotificationsAsync: async () => centre.scheduled.clear(),
    getPresentedNotificationsAsync: async () => [...centre.presented.values()].map((request) => ({ request })),
    dismissNotificationAsync: async (id) => void centre.presented.delete(id),
    dismissAllNotificationsAsync: jest.fn(async () => centre.presented.clear()),
    setBadgeCountAsync: async (count) => {
      centre.badge = count
      // As the library's BadgeHelper does.
      if (count === 0 && jest.requireActual('react-native').Platform.OS === 'android') {
        centre.presented.clear()
      }
    },
    setNotificationHandler: (handler) => void (centre.handler = handler),
    getLastNotificationResponse: () => centre.lastResponse,
    clearLastNotificationResponse: () => void (centre.lastResponse = null),
    addNotificationReceivedListener: listen('received'),
    addNotificationResponseReceivedListener: listen('response'),
    addPushTokenListener: listen('token'),
  }
})

jest.mock('expo-task-manager', () => {
  const tasks = new Map()
  return { tasks, defineTask: (name, run) => tasks.set(name, run) }
})

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}))
