import NetInfo from '@react-native-community/netinfo';
import { startServices } from '@test/start-services';

test('NetInfo’s requests to a third-party reachability server are disabled', async () => {
  await startServices();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
