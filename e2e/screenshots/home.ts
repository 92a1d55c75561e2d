import { LIST_STATES, type Scene } from './harness/scene';

export const scenes: Scene[] = [
  { name: 'home', states: [...LIST_STATES, 'scrolled'], open: ({ app }) => app.navigate('Home') },
];
