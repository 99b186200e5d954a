import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import configPlugins from 'expo/config-plugins.js';
import plist from 'simple-plist';
import * as v from 'valibot';
import { runExpo } from '../expo';

const APP_DIRECTORY = fileURLToPath(new URL('../../apps/mobile', import.meta.url));
const UNCOPIED_ENTRIES = ['.expo', 'android', 'ios', 'node_modules', 'dist', 'dev', 'src', 'test'];

const ExpoModulesSchema = v.object({
  modules: v.array(
    v.object({ packageName: v.string(), projects: v.optional(v.array(v.object({ sourceDir: v.string() })), []) }),
  ),
});
const ReactNativeConfigSchema = v.object({ dependencies: v.record(v.string(), v.object({ root: v.string() })) });

export type LinkedLibrary = { name: string; androidDirectories: string[] };

/** Copies the app to an ignored directory from which node_modules resolves. The caller removes it. */
export function copyProject(): string {
  const parentDirectory = path.join(APP_DIRECTORY, '.expo');
  mkdirSync(parentDirectory, { recursive: true });
  const projectDirectory = mkdtempSync(path.join(parentDirectory, 'prebuild-'));
  for (const entry of readdirSync(APP_DIRECTORY).filter((name) => !UNCOPIED_ENTRIES.includes(name))) {
    cpSync(path.join(APP_DIRECTORY, entry), path.join(projectDirectory, entry), { recursive: true });
  }
  return projectDirectory;
}

export function runPrebuild(projectDirectory: string, environment: Record<string, string>): void {
  runExpo(projectDirectory, ['prebuild', '--clean', '--no-install'], { ...environment, EXPO_NO_GIT_STATUS: '1' });
}

export function readPropertyList(file: string): Record<string, unknown> {
  return v.parse(v.record(v.string(), v.unknown()), plist.readFileSync(file));
}

export function listLinkedLibraries(projectDirectory: string, platform: 'android' | 'ios'): LinkedLibrary[] {
  function runAutolinking(command: string): unknown {
    const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
    return JSON.parse(execFileSync('npx', args, { cwd: projectDirectory, encoding: 'utf8' }));
  }

  const { modules } = v.parse(ExpoModulesSchema, runAutolinking('resolve'));
  const { dependencies } = v.parse(ReactNativeConfigSchema, runAutolinking('react-native-config'));
  return [
    ...modules.map(({ packageName, projects }) => ({
      name: packageName,
      androidDirectories: projects.map((project) => project.sourceDir),
    })),
    ...Object.entries(dependencies).map(([name, { root }]) => ({ name, androidDirectories: [`${root}/android`] })),
  ];
}

/** Merges the manifests' permissions as Gradle does. It cannot see the manifests of Maven dependencies. */
export async function listAndroidPermissions(gradleProjectDirectories: string[]): Promise<string[]> {
  const requestedNames = new Set<string>();
  const removedNames = new Set<string>();
  const files = gradleProjectDirectories.map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'));
  for (const file of files.filter(existsSync)) {
    const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(file);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const names = attributes['tools:node'] === 'remove' ? removedNames : requestedNames;
      names.add(attributes['android:name'].replace('android.permission.', ''));
    }
  }
  return [...requestedNames].filter((name) => !removedNames.has(name)).sort();
}
