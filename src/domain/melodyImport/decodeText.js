import {TextDecoder} from '@exodus/bytes/encoding.js';
import chardet from 'chardet';

export const decodeText = bytes =>
  new TextDecoder(chardet.detect(bytes)).decode(bytes);
