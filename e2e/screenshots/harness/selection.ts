import { readdirSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import type { Language } from '../../../src/i18n';
import { LARGE_TEXT_STATES, SCENE_STATES, type Scene, type SceneState } from './scene';

const SCENE_DIRECTORY = resolve('e2e/screenshots');
const LANGUAGES: Language[] = ['he', 'en'];

export const VIEWPORTS = {
  '390x844': { width: 390, height: 844 },
  '360x640': { width: 360, height: 640 },
};

export type Size = keyof typeof VIEWPORTS;

export interface SelectedScene extends Scene {
  area: string;
  states: SceneState[];
}

async function loadScenes(area: string): Promise<SelectedScene[]> {
  const { scenes }: { scenes: Scene[] } = await import(resolve(SCENE_DIRECTORY, `${area}.ts`));
  return scenes.map(({ states = ['loaded'], ...scene }) => ({
    ...scene,
    area,
    states: states.includes('loaded') ? [...states, ...LARGE_TEXT_STATES] : [...states],
  }));
}

/** Each filter names an area, a scene, a state, a language or a size. A kind with none keeps all. */
export async function selectScenes(filters: string[]) {
  const unmatchedFilters = new Set(filters);
  function select<Value extends string>(values: readonly Value[], defaults = values): Value[] {
    const matches = values.filter((value) => filters.includes(value));
    matches.forEach((value) => unmatchedFilters.delete(value));
    return matches.length > 0 ? matches : [...defaults];
  }

  const languages = select(LANGUAGES);
  const sizes = select(Object.keys(VIEWPORTS) as Size[]);
  const states = select<SceneState>([...SCENE_STATES, ...LARGE_TEXT_STATES], SCENE_STATES);
  const fileNames = readdirSync(SCENE_DIRECTORY).filter((name) => name.endsWith('.ts'));
  const areas = select(fileNames.map((name) => basename(name, '.ts')));
  const areaScenes = (await Promise.all(areas.map(loadScenes))).flat();
  // A word that names an area selects the whole area, even if a scene has the same name.
  const sceneFilters = [...unmatchedFilters];
  select(areaScenes.map((scene) => scene.name));
  if (unmatchedFilters.size > 0) {
    throw new Error(`No area, scene, state, language or size is named ${[...unmatchedFilters]}`);
  }

  const scenes = areaScenes
    .filter((scene) => sceneFilters.length === 0 || sceneFilters.includes(scene.name))
    .map((scene) => ({ ...scene, states: states.filter((state) => scene.states.includes(state)) }))
    .filter((scene) => scene.states.length > 0);
  return { scenes, languages, sizes };
}
