import { Linking } from 'react-native';
import { useDevice } from '@/services/context';

/** Opens a web, `mailto:` or `tel:` URL in the phone's own app, and says so when there is none. */
export function useOpenLink(): (url: string) => void {
  const { toast } = useDevice();
  return (url) => {
    Linking.openURL(url).catch(() => toast.show('This phone has no app that can open that.'));
  };
}
