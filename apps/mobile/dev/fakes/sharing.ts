import type { SharingAdapter } from '../../src/adapters/sharing';

type SharedItem =
  | { kind: 'text'; text: string }
  | { kind: 'file'; name: string; mimeType: string; content: string }
  | { kind: 'image' };

export type FakeSharing = SharingAdapter & { sharedItems: SharedItem[] };

export function createFakeSharing(): FakeSharing {
  const sharedItems: SharedItem[] = [];

  function recordItem(item: SharedItem): Promise<void> {
    sharedItems.push(item);
    return Promise.resolve();
  }

  return {
    sharedItems,
    shareText: (text) => recordItem({ kind: 'text', text }),
    shareFile: (file) => recordItem({ kind: 'file', ...file }),
    shareViewImage: (view) =>
      view.current === null ? Promise.reject(new Error('view is not mounted')) : recordItem({ kind: 'image' }),
  };
}
