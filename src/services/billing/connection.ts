import NetInfo from '@react-native-community/netinfo';

// Left on, netinfo pings Google every minute on iOS, and the page's own server on the web.
// Configuring it again would bring the ping back, so no other file may import it.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** True only when the device says that it has no network. Makes no request. */
export async function isOffline(): Promise<boolean> {
  try {
    // `fetch` would answer from a cache that can miss a change made while the app was in the background.
    const { isConnected } = await NetInfo.refresh();
    return isConnected === false;
  } catch {
    return false;
  }
}
