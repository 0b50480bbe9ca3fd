// Builds the release bundles for both phones, compiles them with hermesc, and runs codegen.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {resolve, sep} from 'node:path';
import {assertBillingMatchesSpec} from './checkBillingModule.mjs';

const HERMESC_DIRECTORIES = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function runCommand(command, args) {
  execFileSync(command, args, {stdio: 'pipe', encoding: 'utf8'});
}

function buildBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function assertNoDevModules(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devModules = sources.filter(path =>
    resolve(path).startsWith(resolve('dev') + sep),
  );
  if (devModules.length > 0) {
    throw new Error(`The release bundle contains ${devModules.join(', ')}`);
  }
}

function runCodegen(platform, codegenDirectory) {
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const bytecodePath = `${bundlePath}.hbc`;
  const codegenDirectory = `${outputDirectory}/codegen`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  buildBundle(platform, bundlePath);
  assertNoDevModules(`${bundlePath}.map`);
  runCommand(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  runCodegen(platform, codegenDirectory);
  assertBillingMatchesSpec(platform, codegenDirectory);

  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(
    `${platform}: ${sizeMb.toFixed(1)} MB of bytecode in ${outputDirectory}`,
  );
}
