import { pdfFile } from '../../support';
import { members } from '../world';

export default () => ({ upload: { allowed: members, input: { file: pdfFile() } } });
