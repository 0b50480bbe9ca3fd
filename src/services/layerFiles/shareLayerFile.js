import {createFileName} from '../../domain/format/createFileName';
import {
  LAYER_FILE_EXTENSION,
  LAYER_FILE_MIME_TYPE,
} from '../../domain/layerFile/layerFileEnvelope';
import {shareExport} from '../export/shareExport';
import {encodeLayerFile} from './layerFileCodec';

/**
 * Opens the share sheet for `layer` as a file. Rejects as `shareExport` does.
 * @param {import('../serviceTypes').Services} services
 * @param {import('../../domain/layers/layerRules').Layer} layer
 */
export async function shareLayerFile(services, layer) {
  const bytes = await encodeLayerFile(services.crypto, layer);
  await shareExport(services, {
    fileName: createFileName(layer.title, LAYER_FILE_EXTENSION),
    mimeType: LAYER_FILE_MIME_TYPE,
    sizeBytes: bytes.length,
    writeFile: path => services.files.writeBytes(path, bytes),
  });
}
