function permissionFunctions(phone, platform, name) {
  const read = async () => {
    const state = phone.permissions[name];
    // Android 13 calls notifications denied before it has ever asked.
    const unasked = platform === 'android' && name === 'notifications' ? 'denied' : 'undetermined';
    return {
      status: state === 'unasked' ? unasked : state,
      granted: state === 'granted',
      // Android asks a second time; iOS never does.
      canAskAgain: platform === 'android' || state !== 'denied',
    };
  };
  const request = () => {
    const lacksChannel = platform === 'android' && name === 'notifications' && !phone.channels.size;
    if (phone.permissions[name] === 'unasked' && !lacksChannel) {
      phone.permissions[name] = phone.answer;
    }
    return read();
  };
  return { read, request };
}

/** What Expo's Kotlin and Swift modules do, played on `phone`. */
export function expoModules(phone, platform) {
  const location = permissionFunctions(phone, platform, 'location');
  const notifications = permissionFunctions(phone, platform, 'notifications');
  return {
    ExpoLocation: {
      getForegroundPermissionsAsync: location.read,
      requestForegroundPermissionsAsync: location.request,
      hasServicesEnabledAsync: async () => phone.isLocationOn,
      getLastKnownPositionAsync: async ({ maxAge = Infinity }) =>
        Date.now() - phone.lastPosition?.timestamp <= maxAge ? phone.lastPosition : null,
      getCurrentPositionAsync: (options) => phone.findPosition(options),
    },

    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: notifications.read,
      requestPermissionsAsync: notifications.request,
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: async (id, { name }) => void phone.channels.set(id, name),
    },
    ExpoNotificationScheduler: {
      async scheduleNotificationAsync(identifier, content, trigger) {
        const request = { identifier, content, trigger };
        if (trigger?.type === 'date') phone.scheduled.set(identifier, request);
        else phone.shown.push(request);
      },
      getAllScheduledNotificationsAsync: async () => [...phone.scheduled.values()],
      cancelScheduledNotificationAsync: async (id) => void phone.scheduled.delete(id),
    },
    ExpoNotificationPresenter: {
      dismissAllNotificationsAsync: async () => void (phone.shown = []),
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => phone.lastTap,
      clearLastNotificationResponse: () => void (phone.lastTap = null),
    },
    ExpoNotificationsHandlerModule: { handleNotificationAsync: jest.fn() },

    ExpoTaskManager: {
      EVENT_NAME: 'TaskManager.executeTask',
      isTaskRegisteredAsync: async (name) => phone.tasks.has(name),
      notifyTaskFinishedAsync: jest.fn(),
    },
    ExpoBackgroundTask: {
      getStatusAsync: jest.fn(),
      registerTaskAsync: async (name, options) => void phone.tasks.set(name, options),
    },

    // Loaded before the first screen, so icons draw at once.
    ExpoFontLoader: { getLoadedFonts: () => ['material-community'], loadAsync: jest.fn() },
    ExpoLinking: { getLinkingURL: () => phone.launchUrl },
    ExpoLocalization: { getLocales: () => [{ languageCode: 'pt' }] },
    ExpoWebBrowser: { openBrowserAsync: async (url) => void phone.browsed.push(url) },
  };
}
