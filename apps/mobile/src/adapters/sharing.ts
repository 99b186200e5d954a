import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Each function opens the system share sheet. It also resolves if the user cancels. */
export type SharingAdapter = {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: { name: string; mimeType: string; content: string }) => Promise<void>;
  /** Shares a PNG of a mounted view, which needs `collapsable={false}` on Android. */
  shareViewImage: (view: RefObject<View | null>) => Promise<void>;
};
