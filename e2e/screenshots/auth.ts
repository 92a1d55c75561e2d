import type { Scene } from './harness/scene';

export const scenes: Scene[] = [
  { name: 'welcome', account: 'signedOut', open: async () => {} },
  { name: 'complete-profile', account: 'noProfile', open: async () => {} },
];
