import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { SharingAdapter } from '../sharing';

export function createNativeSharing(): SharingAdapter {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    async shareFile({ name, mimeType, content }) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    async shareViewImage(view) {
      const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
      // iOS returns a path and Android a URL.
      await shareAsync(path.startsWith('file://') ? path : `file://${path}`, {
        mimeType: 'image/png',
        UTI: 'public.png',
      });
    },
  };
}
