import {lightFormat} from 'date-fns';
import {createFileName} from '../../domain/format/createFileName';
import {shareExport} from '../export/shareExport';
import {measureAudioFile, repairWavHeader} from './sessionFiles';

/**
 * Shares a copy of a recording, named by its date and title.
 * @param {import('../serviceTypes').Services} services
 * @param {{filePath: string, title: string, startedAt: string}} recording
 */
export async function exportRecording(services, {filePath, title, startedAt}) {
  const {files} = services;
  const {sizeBytes} = await measureAudioFile(files, filePath);
  const timestamp = lightFormat(new Date(startedAt), 'yyyy-MM-dd HH.mm');

  await shareExport(services, {
    fileName: createFileName(`${timestamp} ${title}`, 'wav'),
    mimeType: 'audio/wav',
    sizeBytes,
    async writeFile(exportPath) {
      await files.copyFile(filePath, exportPath);
      await repairWavHeader(files, {filePath: exportPath, sizeBytes});
    },
  });
}
