import {convertSamplesToMs} from '../../domain/audio/audioFormat';
import {countWavSamples, encodeWavHeader} from '../../domain/audio/wav';
import {decodeFrames} from '../../domain/pitch/pitchFrame';
import {sessionSnapshotSchema} from '../../domain/sessions/sessionSnapshot';
import {decodeJson, encodeJson} from '../storage/jsonCodec';

// A directory in `sessions/` without a record is a recording that was cut off. A directory in
// `trash/` is a deletion that was cut off. The next launch completes both.
const SESSIONS_DIRECTORY = 'sessions';
const TRASH_DIRECTORY = 'trash';

// 81.92 s of frames.
const FRAME_BLOCK_BYTES = 65_536;

const getDirectory = sessionId => `${SESSIONS_DIRECTORY}/${sessionId}`;

export const getAudioPath = sessionId =>
  `${getDirectory(sessionId)}/recording.wav`;
export const getFramesPath = sessionId =>
  `${getDirectory(sessionId)}/frames.bin`;

// Re-scoring writes a new revision, so that a failed write cannot damage the current one.
const getSnapshotPath = (sessionId, revision) =>
  `${getDirectory(sessionId)}/snapshot-${revision}.json`;

export function writeSnapshot(files, snapshot) {
  return files.writeBytes(
    getSnapshotPath(snapshot.id, snapshot.revision),
    encodeJson(snapshot),
  );
}

/** Creates the files of a new session. The snapshot is last, so its presence implies the others. */
export async function createSessionFiles(files, snapshot) {
  await files.writeBytes(getAudioPath(snapshot.id), encodeWavHeader(0));
  await files.writeBytes(getFramesPath(snapshot.id), new Uint8Array(0));
  await writeSnapshot(files, snapshot);
}

/** @returns {Promise<import('../../domain/sessions/sessionSnapshot').SessionSnapshot>} */
export async function readSnapshot(files, sessionId, revision) {
  const bytes = await files.readBytes(getSnapshotPath(sessionId, revision));
  return sessionSnapshotSchema.parse(decodeJson(bytes));
}

/** Passes a session's frames to `onBlock` in order. The UI can render between two blocks. */
export async function readFrameBlocks(files, sessionId, onBlock) {
  const path = getFramesPath(sessionId);
  const sizeBytes = await files.getSize(path);
  if (sizeBytes === null) {
    throw new Error(`Frame file ${path} does not exist`);
  }
  for (let position = 0; position < sizeBytes; position += FRAME_BLOCK_BYTES) {
    const length = Math.min(FRAME_BLOCK_BYTES, sizeBytes - position);
    onBlock(decodeFrames(await files.readBytes(path, {position, length})));
  }
}

export async function readFrames(files, sessionId) {
  const blocks = [];
  await readFrameBlocks(files, sessionId, frames => blocks.push(frames));
  return blocks.flat();
}

/** Describes the audio that a WAV file really holds. A missing file has a duration of 0. */
export async function measureAudioFile(files, filePath) {
  const sizeBytes = (await files.getSize(filePath)) ?? 0;
  const durationMs = Math.floor(convertSamplesToMs(countWavSamples(sizeBytes)));
  return {filePath, sizeBytes, durationMs};
}

/** Makes a WAV file's header match its size. This needs no free space. */
export function repairWavHeader(files, {filePath, sizeBytes}) {
  return files.overwriteStart(
    filePath,
    encodeWavHeader(countWavSamples(sizeBytes)),
  );
}

export const listSessionIds = files => files.listNames(SESSIONS_DIRECTORY);
export const listTrashedSessionIds = files => files.listNames(TRASH_DIRECTORY);

export function removeSessionFiles(files, sessionId) {
  return files.remove(getDirectory(sessionId));
}

/** Marks sessions as deleted by a rename, which is atomic and works on a full disk. */
export async function trashSessionFiles(files, sessionIds) {
  const existingIds = new Set(await listSessionIds(files));
  for (const sessionId of sessionIds.filter(id => existingIds.has(id))) {
    await files.moveDirectory(
      getDirectory(sessionId),
      `${TRASH_DIRECTORY}/${sessionId}`,
    );
  }
}

export const emptyTrash = files => files.remove(TRASH_DIRECTORY);
