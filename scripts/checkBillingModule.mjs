import {readdirSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';

const IMPLEMENTATIONS = {
  ios: 'ios/Pitchline/Billing/RCTStoreBilling.mm',
  android:
    'android/app/src/main/java/com/pitchline/app/billing/StoreBillingModule.kt',
};

function readGeneratedFile(codegenDirectory, fileName) {
  const path = readdirSync(codegenDirectory, {recursive: true}).find(
    candidate => basename(candidate) === fileName,
  );
  return readFileSync(join(codegenDirectory, path), 'utf8');
}

function listObjectiveCSignatures(codegenDirectory) {
  const header = readGeneratedFile(codegenDirectory, 'AppSpecs.h');
  const [protocol] = header.match(/@protocol NativeStoreBillingSpec.*?@end/s);
  return protocol.match(/- \([^;]+/g);
}

/** Converts each abstract Java method to the Kotlin declaration that overrides it. */
function listKotlinSignatures(codegenDirectory) {
  const spec = readGeneratedFile(
    codegenDirectory,
    'NativeStoreBillingSpec.java',
  );
  return spec
    .match(/(?<=abstract void )[^;]+/g)
    .map(method => `override fun ${method.replace(/(\w+) (\w+)/g, '$2: $1')}`);
}

const removeWhitespace = text => text.replace(/\s/g, '');

/**
 * Throws unless the billing module declares each method that codegen generated for it. This finds
 * a changed spec on a machine without Xcode or the Android SDK.
 * @param {'ios' | 'android'} platform
 */
export function assertBillingMatchesSpec(platform, codegenDirectory) {
  const path = IMPLEMENTATIONS[platform];
  const source = removeWhitespace(readFileSync(path, 'utf8'));
  const signatures =
    platform === 'ios'
      ? listObjectiveCSignatures(codegenDirectory)
      : listKotlinSignatures(codegenDirectory);
  const missingSignatures = signatures.filter(
    signature => !source.includes(removeWhitespace(signature)),
  );
  if (missingSignatures.length > 0) {
    throw new Error(`${path} lacks:\n${missingSignatures.join('\n')}`);
  }
}
