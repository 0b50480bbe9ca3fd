/**
 * The services that an entry point passes to App. `index.js` passes the device adapters; the
 * preview and the tests pass their own implementations.
 *
 * @typedef {object} Services
 * @property {AppLifecycle} appLifecycle
 * @property {AudioSession} audioSession
 * @property {Microphone} microphone
 * @property {Permissions} permissions
 * @property {Files} files
 * @property {KeyValueStorage} storage
 * @property {SecureStorage} secureStorage
 * @property {Crypto} crypto
 * @property {StoreBilling} billing
 * @property {Review} review
 * @property {Links} links
 * @property {{shareFile: (file: {path: string, mimeType: string}) => Promise<void>}} share
 *   `path` is under `cache/`. Resolves whether the user shares or cancels.
 * @property {Picker} picker
 * @property {{setEnabled: (isEnabled: boolean) => void}} keepAwake
 * @property {{trigger: (kind: 'selection' | 'success') => void}} haptics
 * @property {{hide: () => void}} splashScreen
 */

/**
 * @typedef {object} AppLifecycle
 * @property {() => boolean} isForeground
 * @property {(listener: (isForeground: boolean) => void) => () => void} subscribe
 */

/**
 * @typedef {'voice' | 'measurement' | 'playback'} AudioMode
 * @typedef {'speaker' | 'wired' | 'bluetooth' | 'unknown'} OutputRoute
 *
 * @typedef {object} AudioSession
 * @property {(mode: AudioMode) => Promise<AudioContext>} activate Returns the running 44.1 kHz context.
 * @property {() => Promise<void>} deactivate
 * @property {() => Promise<OutputRoute>} getOutputRoute
 * @property {(listener: (reason: 'interruption' | 'routeChange') => void) => () => void} subscribe
 */

/**
 * @typedef {object} Microphone
 * @property {(handlers: {onSamples: (samples: Float32Array) => void, onError: (error: Error) => void}) => Promise<void>} start
 *   Delivers 44.1 kHz mono chunks, each in a new array.
 * @property {() => Promise<void>} stop
 * @property {number} defaultLatencyMs Typical output plus input delay.
 * @property {number} defaultBluetoothLatencyMs
 * @property {number} typicalMeterOffsetDb
 */

/**
 * @typedef {'granted' | 'requestable' | 'blocked'} SystemPermission
 *
 * @typedef {object} Permissions
 * @property {() => Promise<SystemPermission>} checkMicrophone
 * @property {() => Promise<SystemPermission>} requestMicrophone
 * @property {() => Promise<void>} openSettings
 */

/**
 * Paths are relative. Those under `cache/` are temporary; all others are in the document directory.
 *
 * @typedef {object} Files
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} writeBytes Creates parent directories.
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} appendBytes
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} overwriteStart Replaces the first bytes.
 * @property {(path: string, range?: {position: number, length: number}) => Promise<Uint8Array>} readBytes
 *   `range` must start before the end of the file.
 * @property {(path: string) => Promise<number | null>} getSize Null if the file does not exist.
 * @property {(directory: string) => Promise<string[]>} listNames Empty if the directory does not exist.
 * @property {(source: string, destination: string) => Promise<void>} copyFile `destination` must not exist.
 * @property {(source: string, destination: string) => Promise<void>} moveDirectory `destination` must not exist.
 * @property {(path: string) => Promise<void>} remove Recursive. A missing path is not an error.
 * @property {() => Promise<number>} getFreeSpace In bytes.
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(keys: string[]) => Promise<Record<string, string | null>>} getMany
 * @property {(entries: Record<string, string>) => Promise<void>} setMany One transaction.
 * @property {(keys: string[]) => Promise<void>} removeMany
 */

/**
 * AES-256-GCM. A sealed message is the ciphertext followed by the 16-byte tag.
 *
 * @typedef {{key: Uint8Array, nonce: Uint8Array, associatedData: Uint8Array}} CipherParameters
 *
 * @typedef {object} Crypto
 * @property {(byteCount: number) => Uint8Array} generateRandomBytes
 * @property {(plaintext: Uint8Array, parameters: CipherParameters) => Promise<Uint8Array>} encrypt
 * @property {(sealed: Uint8Array, parameters: CipherParameters) => Promise<Uint8Array>} decrypt
 *   Rejects if authentication fails.
 */

/**
 * @typedef {object} IncomingFile
 * @property {string | null} name
 * @property {number | null} sizeBytes Null if the system does not report it.
 * @property {(path: string) => Promise<void>} copyTo Copies the file to a new `path` of Files.
 *
 * @typedef {object} Picker
 * @property {() => Promise<IncomingFile | null>} pickFile Null if the user cancels.
 * @property {(listener: (file: IncomingFile) => void) => () => void} subscribeToOpenedFiles
 *   Reports files opened with the app, including the one that launched it.
 */

/**
 * @typedef {object} SecureStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 */

/**
 * The app store's billing, as src/specs/NativeStoreBilling.js describes it. The app uses it through
 * BillingService.
 *
 * @typedef {import('../domain/entitlement/entitlementRules').StorePurchase} StorePurchase
 *
 * @typedef {object} StoreBilling
 * @property {'appStore' | 'googlePlay'} storeId
 * @property {(productId: string) => Promise<{displayPrice: string, trialDays: number}>} getOffer
 * @property {(productId: string) => Promise<StorePurchase | null>} getPurchase
 * @property {(productId: string) => Promise<{outcome: string, purchase: StorePurchase | null}>} purchase
 * @property {() => Promise<void>} syncPurchases
 * @property {(listener: () => void) => () => void} subscribe Reports that the purchases changed.
 */

/**
 * @typedef {object} Review
 * @property {() => Promise<void>} requestReview Never rejects. The system may show nothing.
 */

/**
 * @typedef {object} Links
 * @property {(url: string) => Promise<void>} openUrl Rejects if no app handles `url`.
 */

export {};
